// Posts the link's fragment to the server, which renders the page and stores nothing.
window.addEventListener('hashchange', () => location.reload());

try {
  const response = await fetch('/s', { method: 'POST', body: location.hash.slice(1, 4000) });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  document.querySelector('main').replaceChildren(...page.querySelector('main').childNodes);
  document.title = page.title;
} catch {
  document.querySelector('[role=status]').textContent =
    'Could not load the jetting. Check your connection and reload the page.';
}

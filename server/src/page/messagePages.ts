import { html, type Html } from './html';
import type { Page } from './renderDocument';
import { renderNeedle } from './renderNeedle';

function createMessagePage(title: string, description: string, extraContent: Html | null = null): Page {
  const content = html`<section class="message">
    <div class="illustration" aria-hidden="true">${renderNeedle(3)}</div>
    <h1>${title}</h1>
    <p role="status">${description}</p>
    ${extraContent}
  </section>`;
  return { title, description, content };
}

export const NOT_FOUND_PAGE = createMessagePage(
  'Jetting not found',
  'Check that you have the whole link, or ask the sender to share it again.',
);

export const DAMAGED_LINK_PAGE = createMessagePage(
  'This link is damaged',
  'Part of it is missing or has changed. Ask the sender to share it again.',
);

/** A browser never sends the fragment, so this page's script posts it. */
export const FRAGMENT_LOADER_PAGE = createMessagePage(
  'Shared jetting',
  'Main jet and needle clip for a ROK kart engine.',
  html`<noscript><p>Turn on JavaScript to open this link.</p></noscript>
    <script type="module" src="/assets/fragment.js"></script>`,
);

import { html, type Html } from './html';
import type { Page } from './renderDocument';
import { renderNeedle } from './renderNeedle';
import { DAMAGED_LINK_TEXT, SNAPSHOT_NOT_FOUND_TEXT } from '../../../src/domain/snapshot';

function createMessagePage(
  { title, message }: { title: string; message: string },
  extraContent: Html | null = null,
): Page {
  const content = html`<section class="message">
    <div class="illustration" aria-hidden="true">${renderNeedle(3)}</div>
    <h1>${title}</h1>
    <p role="status">${message}</p>
    ${extraContent}
  </section>`;
  return { title, description: message, content };
}

export const NOT_FOUND_PAGE = createMessagePage(SNAPSHOT_NOT_FOUND_TEXT);

export const DAMAGED_LINK_PAGE = createMessagePage(DAMAGED_LINK_TEXT);

/** A browser never sends the fragment, so this page's script posts it. */
export const FRAGMENT_LOADER_PAGE = createMessagePage(
  { title: 'Shared jetting', message: 'Main jet and needle clip for a ROK kart engine.' },
  html`<noscript><p>Turn on JavaScript to open this link.</p></noscript>
    <script type="module" src="/assets/fragment.js"></script>`,
);

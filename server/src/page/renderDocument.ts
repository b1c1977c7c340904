import { html, type Html } from './html';

export interface PageContext {
  /** The origin of the request. Link previews need an absolute image URL. */
  origin: string;
  appStoreUrl: string | null;
}

export interface Page {
  title: string;
  description: string;
  content: Html;
}

export function renderDocument({ title, description, content }: Page, { origin, appStoreUrl }: PageContext): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>${title} · Pitjet</title>
        <meta name="description" content="${description}" />
        <meta property="og:site_name" content="Pitjet" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:image" content="${origin}/assets/icon.png" />
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="/assets/icon.png" />
        <link rel="stylesheet" href="/assets/page.css" />
      </head>
      <body>
        <header>
          <img src="/assets/icon.png" alt="" width="36" height="36" />
          <span class="brand">Pitjet</span>
          ${appStoreUrl === null ? null : html`<a href="${appStoreUrl}">Get the app</a>`}
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}

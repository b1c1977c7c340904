import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import { type Palette, PALETTES } from '../../../src/domain/palette';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../..');

function readRepositoryFile(relativePath: string): Buffer {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, relativePath));
}

function formatColorVariables(palette: Palette): string {
  const declarations = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

export function registerAssetRoutes(server: FastifyInstance): void {
  const stylesheet = [
    formatColorVariables(PALETTES.light),
    `@media (prefers-color-scheme: dark) { ${formatColorVariables(PALETTES.dark)} }`,
    readRepositoryFile('server/public/page.css'),
  ].join('\n');

  const assets: [fileName: string, contentType: string, body: Buffer | string][] = [
    ['page.css', 'text/css', stylesheet],
    ['fragment.js', 'text/javascript', readRepositoryFile('server/public/fragment.js')],
    ['icon.png', 'image/png', readRepositoryFile('assets/icon.png')],
    ['text.ttf', 'font/ttf', readFileSync(require.resolve('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'))],
    [
      'display.ttf',
      'font/ttf',
      readFileSync(require.resolve('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf')),
    ],
  ];
  for (const [fileName, contentType, body] of assets) {
    server.get(`/assets/${fileName}`, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=3600').send(body),
    );
  }
}

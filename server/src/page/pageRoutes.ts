import type { FastifyInstance, FastifyReply } from 'fastify';

import { decodeSnapshotFragment } from '../../../src/contracts/snapshotFragment';
import type { ServerConfig } from '../config';
import { createSnapshotPage } from './createSnapshotPage';
import { DAMAGED_LINK_PAGE, FRAGMENT_LOADER_PAGE, NOT_FOUND_PAGE } from './messagePages';
import { type Page, renderDocument } from './renderDocument';
import type { SnapshotRepository } from '../snapshots/SnapshotRepository';

export function registerPageRoutes(
  server: FastifyInstance,
  repository: SnapshotRepository,
  { appleAppId, appStoreUrl }: ServerConfig,
): void {
  function sendPage(reply: FastifyReply, statusCode: number, page: Page): FastifyReply {
    const origin = `${reply.request.protocol}://${reply.request.host}`;
    return reply
      .code(statusCode)
      .type('text/html; charset=utf-8')
      .send(Buffer.from(renderDocument(page, { origin, appStoreUrl })));
  }

  server.get<{ Params: { id: string } }>('/s/:id', (request, reply) => {
    const snapshot = repository.findSnapshot(request.params.id);
    return snapshot
      ? sendPage(reply, 200, createSnapshotPage(snapshot, { id: snapshot.id }))
      : sendPage(reply, 404, NOT_FOUND_PAGE);
  });

  server.get('/s', (_request, reply) => sendPage(reply, 200, FRAGMENT_LOADER_PAGE));

  server.post('/s', (request, reply) => {
    const fragment = typeof request.body === 'string' ? request.body : '';
    const content = decodeSnapshotFragment(fragment);
    return content
      ? sendPage(reply, 200, createSnapshotPage(content, { fragment }))
      : sendPage(reply, 400, DAMAGED_LINK_PAGE);
  });

  server.get('/.well-known/apple-app-site-association', () => ({
    applinks: {
      details: [{ appIDs: appleAppId === null ? [] : [appleAppId], components: [{ '/': '/s' }, { '/': '/s/*' }] }],
    },
  }));
}

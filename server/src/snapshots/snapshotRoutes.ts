import { randomBytes } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import type { SnapshotRepository } from './SnapshotRepository';
import { parseSnapshotContent } from '../../../src/contracts/snapshotSchema';

/** 9 bytes are 12 base64url characters. */
const ID_BYTE_COUNT = 9;

export function registerSnapshotRoutes(server: FastifyInstance, repository: SnapshotRepository): void {
  server.post('/snapshots', (request, reply) => {
    const id = randomBytes(ID_BYTE_COUNT).toString('base64url');
    repository.insertSnapshot({ id, ...parseSnapshotContent(request.body) });
    return reply.code(201).send({ id });
  });

  server.get<{ Params: { id: string } }>('/snapshots/:id', (request, reply) => {
    const snapshot = repository.findSnapshot(request.params.id);
    return snapshot ? reply.send(snapshot) : reply.code(404).send({ message: 'No snapshot has this id' });
  });
}

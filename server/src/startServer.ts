import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';

/** Listens until SIGINT or SIGTERM, then answers the requests in flight and closes the database. */
export async function startServer(server: FastifyInstance, { port, host }: ServerConfig): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // `close` ends only the connections that are idle now. The others would stay open for the keep-alive timeout.
      setInterval(() => server.server.closeIdleConnections(), 100);
      void server.close().then(() => process.exit(0));
    });
  }
  await server.listen({ port, host });
}

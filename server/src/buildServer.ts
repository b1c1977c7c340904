import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyBaseLogger, type FastifyError, type FastifyInstance, LogController } from 'fastify';
import { ValidationError } from 'yup';

import type { ServerConfig } from './config';
import { registerAssetRoutes } from './page/assetRoutes';
import { registerPageRoutes } from './page/pageRoutes';
import type { SnapshotRepository } from './snapshots/SnapshotRepository';
import { registerSnapshotRoutes } from './snapshots/snapshotRoutes';
import type { WeatherProvider } from './weather/createWeatherProvider';
import { registerWeatherRoutes } from './weather/weatherRoutes';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
  connectSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export interface ServerDependencies {
  config: ServerConfig;
  weather: WeatherProvider;
  snapshots: SnapshotRepository;
  logger?: FastifyBaseLogger;
}

export async function buildServer({
  config,
  weather,
  snapshots,
  logger,
}: ServerDependencies): Promise<FastifyInstance> {
  const server = fastify({
    loggerInstance: logger,
    // A request log would hold the client address and the coordinates in the query string.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    routerOptions: { ignoreTrailingSlash: true },
  });
  await server.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES },
  });
  await server.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const statusCode = error instanceof ValidationError ? 400 : (error.statusCode ?? 500);
    if (statusCode < 500) return reply.code(statusCode).send({ message: error.message });
    server.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
    return reply.code(500).send({ message: 'Internal server error' });
  });
  server.addHook('onClose', () => snapshots.close());

  server.get('/health', () => ({ status: 'ok' }));
  registerWeatherRoutes(server, weather);
  registerSnapshotRoutes(server, snapshots);
  registerPageRoutes(server, snapshots, config);
  registerAssetRoutes(server);
  return server;
}

import { once } from 'node:events';
import { createServer, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

interface FeedResponse {
  status?: number;
  headers?: OutgoingHttpHeaders;
  body?: string | Buffer;
}

interface Feed {
  requests: IncomingMessage[];
  /** Returning null leaves the request unanswered. */
  createResponse: (query: URLSearchParams) => FeedResponse | null;
}

/** Both public weather feeds, on a loopback port. */
export class FeedServer {
  readonly metar: Feed = { requests: [], createResponse: () => ({ status: 503 }) };
  readonly forecast: Feed = { requests: [], createResponse: () => ({ status: 503 }) };

  private readonly server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
    const feed = pathname === '/metar' ? this.metar : this.forecast;
    feed.requests.push(request);
    const feedResponse = feed.createResponse(searchParams);
    if (feedResponse) response.writeHead(feedResponse.status ?? 200, feedResponse.headers).end(feedResponse.body);
  });

  /** Resolves to the environment that points the backend at these feeds. */
  async listen(): Promise<Record<string, string>> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return { WEATHER_CONTACT: 'test@example.com', METAR_URL: `${origin}/metar`, FORECAST_URL: `${origin}/forecast` };
  }

  close(): void {
    this.server.closeAllConnections();
    this.server.close();
  }
}

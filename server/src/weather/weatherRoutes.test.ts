import { createForecastDocument, createMetarFile } from '../../../dev/samples/sampleFeeds';
import { FeedServer } from '../../../dev/server/FeedServer';
import { buildTestServer } from '../../../dev/testing/buildTestServer';
import { MINUTE_MS } from '../../../src/domain/time';
import { createApiClient } from '../../../src/services/http/createApiClient';
import { createHttpWeatherSource } from '../../../src/services/weather/createHttpWeatherSource';

const START_MS = Date.parse('2026-10-10T08:18:00Z');
const OBSERVED_AT_MS = START_MS - 28 * MINUTE_MS;
const SOUTH_GARDA = 'lat=45.425&lon=10.5059&altitudeM=300';
const LAST_MODIFIED = 'Sat, 10 Oct 2026 08:00:00 GMT';

let nowMs;
let feeds;
let environment;
let server;
let logLines;

async function restartServer(extraEnvironment = {}, feedOptions = {}) {
  ({ server, logLines } = await buildTestServer(
    { ...environment, ...extraEnvironment },
    { getNowMs: () => nowMs, ...feedOptions },
  ));
}

beforeEach(async () => {
  nowMs = START_MS;
  feeds = new FeedServer();
  feeds.metar.createResponse = () => ({ body: createMetarFile(OBSERVED_AT_MS) });
  feeds.forecast.createResponse = (query) => ({
    headers: { expires: new Date(nowMs + 40 * MINUTE_MS).toUTCString(), 'last-modified': LAST_MODIFIED },
    body: createForecastDocument(nowMs, Number(query.get('altitude')), 35),
  });
  environment = await feeds.listen();
  await restartServer();
});

afterEach(async () => {
  feeds.close();
  await server.close();
});

function requestWeather(query = SOUTH_GARDA) {
  return server.inject(`/weather?${query}`);
}

async function getReportAfter(minutes) {
  nowMs += minutes * MINUTE_MS;
  return (await requestWeather()).json();
}

describe('the reading', () => {
  it('is the nearest station’s, adjusted to the requested altitude', async () => {
    expect((await requestWeather()).json()).toMatchObject({
      tempC: 13.7,
      rhPct: 72,
      pressureHpa: 1015.9,
      pressureKind: 'sea',
      altitudeM: 300,
      fetchedAt: '2026-10-10T07:50:00.000Z',
      station: { id: 'TEST', distanceKm: 14 },
    });
  });

  it('is for the station’s elevation when no altitude is requested', async () => {
    expect((await requestWeather('lat=45.425&lon=10.5')).json()).toMatchObject({ tempC: 15, altitudeM: 100 });
  });

  it.each([
    ['over 50 km away', 'lat=46&lon=10.5&altitudeM=100'],
    ['over 300 m lower', 'lat=45.4&lon=10.5&altitudeM=450'],
  ])('is the forecast’s current hour when the station is %s', async (_, query) => {
    expect((await requestWeather(query)).json()).toMatchObject({
      tempC: 35,
      station: null,
      source: 'MET Norway forecast',
      fetchedAt: '2026-10-10T08:00:00.000Z',
    });
  });

  it('converts the forecast’s QFF to QNH', async () => {
    // 1010.4 hPa QFF at 1,500 m and 35 °C is a station pressure of 857.8 hPa.
    expect((await requestWeather('lat=40&lon=-105&altitudeM=1500')).json().pressureHpa).toBeCloseTo(857.8 / 0.83452, 0);
  });

  it('has the current hour and the next 48', async () => {
    const { hourly } = (await requestWeather()).json();

    expect([hourly.length, hourly[0].time, hourly.at(-1).time]).toEqual([
      49,
      '2026-10-10T08:00:00.000Z',
      '2026-10-12T08:00:00.000Z',
    ]);
  });

  it('reaches the app’s HTTP adapter over loopback', async () => {
    const source = createHttpWeatherSource(createApiClient(await server.listen({ host: '127.0.0.1', port: 0 })));

    expect(await source.fetchWeather({ lat: 45.425, lon: 10.5059, altitudeM: 300 })).toMatchObject({
      tempC: 13.7,
      station: { id: 'TEST' },
    });
  });
});

describe.each([
  ['is down', () => ({ status: 500 })],
  ['is throttled', () => ({ status: 429 })],
  ['is truncated', ({ body }) => ({ body: body.slice(0, 90) })],
  ['does not answer', () => null],
])('when a feed %s', (_, breakResponse) => {
  function breakFeed(feed) {
    const { createResponse } = feed;
    feed.createResponse = (query) => breakResponse(createResponse(query));
  }
  beforeEach(() => restartServer({}, { waitTimeoutMs: 3000 }));

  it('answers from the forecast without the observations', async () => {
    breakFeed(feeds.metar);

    expect((await requestWeather()).json()).toMatchObject({ tempC: 35, station: null });
  });

  it('answers from the observations without the forecast', async () => {
    breakFeed(feeds.forecast);

    expect((await requestWeather()).json()).toMatchObject({ tempC: 13.7, hourly: [] });
  });

  it('answers from the cache without either', async () => {
    await requestWeather();
    [feeds.metar, feeds.forecast].forEach(breakFeed);

    expect(await getReportAfter(41)).toMatchObject({ tempC: 13.7, hourly: { length: 49 } });
  });

  it('answers 503 without either and with an empty cache', async () => {
    [feeds.metar, feeds.forecast].forEach(breakFeed);

    expect((await requestWeather()).statusCode).toBe(503);
  });
});

describe('use of the feeds', () => {
  it('sends one request to each for 500 simultaneous cold requests', async () => {
    const responses = await Promise.all(Array.from({ length: 500 }, () => requestWeather()));

    expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
    expect([feeds.metar.requests.length, feeds.forecast.requests.length]).toEqual([1, 1]);
  });

  it('drops a frozen station after 120 minutes', async () => {
    await requestWeather();

    expect((await getReportAfter(93)).station).toBeNull();
  });

  it('keeps a station that is missing from one download', async () => {
    await requestWeather();
    feeds.metar.createResponse = () => ({ body: createMetarFile(nowMs, [{ station_id: 'FAR', longitude: 10.1 }]) });

    expect((await getReportAfter(6)).station.id).toBe('TEST');
  });

  it('sends a rounded position and names the contact', async () => {
    await requestWeather('lat=45.4321&lon=10.5059&altitudeM=137');

    expect(feeds.forecast.requests).toMatchObject([
      { url: '/forecast?lat=45.45&lon=10.5&altitude=150', headers: { 'user-agent': 'Pitjet/1.0 (test@example.com)' } },
    ]);
  });

  it('revalidates the forecast only after Expires, with Last-Modified', async () => {
    for (const minutes of [0, 39, 2]) await getReportAfter(minutes);

    expect(feeds.forecast.requests.map(({ headers }) => headers['if-modified-since'])).toEqual([
      undefined,
      LAST_MODIFIED,
    ]);
  });

  it('keeps the forecast after a 304', async () => {
    await requestWeather();
    feeds.forecast.createResponse = () => ({ status: 304 });

    expect((await getReportAfter(41)).hourly).toHaveLength(49);
  });

  it.each([403, 429])('backs off for all positions after a %d', async (status) => {
    feeds.forecast.createResponse = () => ({ status });

    await requestWeather();
    await requestWeather('lat=40&lon=-105');

    expect(feeds.forecast.requests).toHaveLength(1);
  });

  it('calls no feed and answers 503 without WEATHER_CONTACT', async () => {
    await restartServer({ WEATHER_CONTACT: '' });

    expect((await requestWeather()).statusCode).toBe(503);
    expect([...feeds.metar.requests, ...feeds.forecast.requests]).toEqual([]);
    expect(logLines.join()).toMatch('WEATHER_CONTACT is not set');
  });
});

it.each([
  ['lon=10', /^lat /],
  ['lat=91&lon=', /^lat .*; lon /],
  ['lat=45,4&lon=10', /^lat /],
  ['lat=45&lon=10&altitudeM=high', /^altitudeM /],
])('answers %s with a 400 that names the parameters', async (query, expectedMessage) => {
  const response = await requestWeather(query);

  expect([response.statusCode, response.json().message]).toEqual([400, expect.stringMatching(expectedMessage)]);
});

it('logs no coordinates or client address', async () => {
  feeds.forecast.createResponse = () => ({ body: '{"geometry":{"coordinates":[10.5,45.45]}}' });

  await requestWeather();
  await server.inject(`/unknown?${SOUTH_GARDA}`);

  expect(logLines.join()).toMatch('Forecast refresh failed');
  expect(logLines.join()).not.toMatch(/45\.4|10\.5|127\.0\.0\.1/);
});

it.each([
  ['false', 429],
  ['true', 200],
])(
  'with TRUST_PROXY=%s answers a second forwarded client over the limit with %d',
  async (trustProxy, expectedStatus) => {
    await restartServer({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: trustProxy });
    const requestAsClient = (address) => server.inject({ url: '/health', headers: { 'x-forwarded-for': address } });

    await requestAsClient('127.0.0.2');

    expect((await requestAsClient('127.0.0.3')).statusCode).toBe(expectedStatus);
  },
);

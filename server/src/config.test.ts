import { readServerConfig } from './config';

it('listens on loopback and trusts no proxy by default', () => {
  expect(readServerConfig({})).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: false });
});

it('treats an empty variable as unset', () => {
  expect(readServerConfig({ WEATHER_CONTACT: ' ' }).weatherContact).toBeNull();
});

it.each([
  ['true', true],
  ['127.0.0.1, ::1', '127.0.0.1, ::1'],
])('reads TRUST_PROXY=%s', (value, expectedSetting) => {
  expect(readServerConfig({ TRUST_PROXY: value }).trustProxy).toBe(expectedSetting);
});

it.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['METAR_URL', 'metars.csv'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', '1'],
  ['WEATHER_CONTACT', 'a\nb'],
])('names %s when it is %j', (name, value) => {
  expect(() => readServerConfig({ [name]: value })).toThrow(name);
});

import { parseAppLink } from './appLinks';

it.each([
  ['https://example.com/s/abc', { id: 'abc' }],
  ['https://example.com/s/abc/?source=chat#x', { id: 'abc' }],
  ['pitjet://s/abc', { id: 'abc' }],
  ['https://example.com/s#WzEs', { fragment: 'WzEs' }],
  ['https://example.com/s/?source=chat#WzEs', { fragment: 'WzEs' }],
  ['pitjet://s#WzEs', { fragment: 'WzEs' }],
])('parses the shared link %s', (url, locator) => {
  expect(parseAppLink(url)).toEqual({ screen: 'sharedView', locator });
});

it('parses a link to a kart’s results', () => {
  expect(parseAppLink('pitjet://results/kart-27')).toEqual({ screen: 'results', profileId: 'kart-27' });
});

it.each(['pitjet://', 'pitjet://settings', 'https://example.com/snapshots/abc'])('ignores %s', (url) => {
  expect(parseAppLink(url)).toBeNull();
});

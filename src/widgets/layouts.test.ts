import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';

import { EMPTY_GLANCE_PAYLOAD } from '../contracts/glancePayload';

const LIBRARY_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));
/** Any other view draws nothing in a release build. */
const SUPPORTED_VIEW = /^(Text|[HVZ]Stack|Spacer|AccessoryWidgetBackground)View$/;
const AGE = '<relative 1000>';
const TIME = '<time 1000>';
const PAYLOAD = {
  ...EMPTY_GLANCE_PAYLOAD,
  kartName: 'Kart 27',
  mainJet: '140',
  clip: '3',
  trackName: 'Lonato',
  nextChange: 'Next: 139 at 12:00',
  fetchedAtMs: 1000,
  staleAtMs: 5000,
};

let runtime;
beforeAll(() => {
  execFileSync(process.execPath, [path.join(LIBRARY_DIRECTORY, 'scripts/build-bundle.mjs'), process.cwd()], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  runtime = createContext({});
  runInContext(readFileSync(path.join(LIBRARY_DIRECTORY, 'bundle/build/ExpoWidgets.bundle'), 'utf8'), runtime);
}, 300_000);

/** Compiles the layout `name` as Metro does, and renders its source string in the widget extension's runtime. */
function renderLayout(name, payload, environment) {
  const { code } = transformFileSync(path.join(__dirname, `${name}.tsx`), {
    caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  runInContext(`globalThis.__expoWidgetLayout = (${exports[name]})`, runtime);
  return runtime.__expoWidgetRender(payload, environment);
}

function listNodes(node) {
  return node?.type ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

function listTexts(root) {
  const nodes = listNodes(root);
  expect(nodes.filter(({ type }) => !SUPPORTED_VIEW.test(type))).toEqual([]);
  return nodes.map(({ props }) => (props.date ? `<${props.dateStyle} ${props.date}>` : props.text)).filter(Boolean);
}

describe.each([
  ['systemSmall', ['Kart 27', '140', 'Clip 3', AGE]],
  ['systemMedium', ['140', 'Clip 3', 'Kart 27', 'Next: 139 at 12:00', AGE]],
  ['accessoryRectangular', ['Kart 27', '140 · Clip 3', AGE]],
  ['accessoryCircular', ['140', 'Clip 3']],
  ['accessoryInline', ['140 · Clip 3 · Kart 27']],
])('the %s widget', (widgetFamily, expectedTexts) => {
  const renderWidget = (payload, timestamp = 2000) => renderLayout('JetWidget', payload, { widgetFamily, timestamp });

  it('shows the jetting', () => {
    expect(listTexts(renderWidget(PAYLOAD))).toEqual(expectedTexts);
  });

  it('says that it is old from the stale time', () => {
    expect(listTexts(renderWidget(PAYLOAD, 5000)).join()).toMatch('Old');
  });

  it('labels a forecast jet', () => {
    expect(listTexts(renderWidget({ ...PAYLOAD, isForecast: true })).join()).toMatch('Forecast');
  });

  it.each([{}, EMPTY_GLANCE_PAYLOAD])('has an empty state (%#)', (payload) => {
    expect(listTexts(renderWidget(payload))).toContain('No jet yet');
  });

  it.each([{}, PAYLOAD])('has the container background that iOS 17 requires (%#)', (payload) => {
    expect(renderWidget(payload).props.modifiers.map(({ $type }) => $type)).toContain('containerBackground');
  });
});

it.each([
  ['the home screen', true],
  ['StandBy', false],
])('sets the dark text colour only with its plate, in %s', (_, showsContainerBackground) => {
  const environment = {
    widgetFamily: 'systemSmall',
    timestamp: 2000,
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: {},
    showsContainerBackground,
  };

  const { modifiers } = renderLayout('JetWidget', PAYLOAD, environment).props;

  expect(modifiers.some(({ $type }) => $type === 'foregroundStyle')).toBe(showsContainerBackground);
});

describe.each([
  ['banner', ['140', 'Clip 3', AGE, TIME, 'Kart 27 · Lonato', 'Next: 139 at 12:00']],
  ['bannerSmall', ['140', 'Clip 3', 'Kart 27', AGE]],
  ['compact', ['140', 'Clip 3']],
  ['minimal', ['140']],
  ['expanded', ['140', 'Clip 3', 'Kart 27 · Lonato', 'Next: 139 at 12:00', AGE, TIME]],
])('the %s Live Activity', (size, expectedTexts) => {
  function listActivityTexts(payload, isStale) {
    const regions = Object.entries(renderLayout('TrackDayActivity', payload, { isStale }));
    return regions
      .filter(([name]) => name.replace(/Leading|Trailing|Bottom/, '') === size)
      .flatMap(([, node]) => listTexts(node));
  }

  it('shows the jetting', () => {
    expect(listActivityTexts(PAYLOAD, false)).toEqual(expectedTexts);
  });

  it('says that it is old when stale', () => {
    expect(listActivityTexts(PAYLOAD, true).join()).toMatch('Old');
  });

  it('has an empty state', () => {
    expect(listActivityTexts(EMPTY_GLANCE_PAYLOAD, false)).toContain('–');
  });
});

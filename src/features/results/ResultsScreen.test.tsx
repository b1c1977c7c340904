import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleConditions, createSampleProfile, createSampleRun } from '../../../dev/samples/sampleRecords';
import { getControl, relaunchApp, renderApp, runAndSettle, tapControls } from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../domain/time';

const MINI = createSampleProfile({ id: 'mini', name: 'Mini 8', engineId: 'mini', baseline: null });

/** Sends the events of the native slider, whose scale is 90 to 110. */
async function fireSliderEvents(position, ...eventNames) {
  for (const eventName of eventNames) {
    await runAndSettle(() => fireEvent(screen.getByLabelText('High adjustment'), eventName, position));
  }
}

function renderKart(profile, seed = {}) {
  return renderApp({ profiles: [createSampleProfile(profile)], ...seed });
}

describe('fine adjustment', () => {
  it('acceptance check 4: +10 multiplies the unrounded jet by 1.10, and the slider goes no further', async () => {
    await renderApp();

    await fireSliderEvents(115, 'slidingComplete');

    expect(screen.getByText('Exact jet 154.0')).toBeOnTheScreen();
    expect(getControl('Increase high adjustment')).toBeDisabled();
  });

  it('shows the new jet during a drag without writing', async () => {
    const { services } = await renderApp();
    services.storage.writtenKeys = [];

    await fireSliderEvents(105, 'slidingStart', 'valueChange');

    expect(screen.getByLabelText('Main jet 147')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  it('stores the adjustment on release', async () => {
    const app = await renderApp();

    await fireSliderEvents(105, 'slidingStart', 'valueChange', 'slidingComplete');
    await relaunchApp(app);

    expect(screen.getByText('Adjusted: high +5 %')).toBeOnTheScreen();
  });

  it('moves the clip with the mid stepper', async () => {
    await renderKart({ midAdjPct: 2 });

    await tapControls('Increase mid adjustment');

    expect(screen.getByLabelText('Clip 4 from the top')).toBeOnTheScreen();
  });

  it('resets both adjustments', async () => {
    await renderKart({ highAdjPct: 3, midAdjPct: -5 });

    await tapControls('Reset');

    expect(screen.getAllByText('0 %')).toHaveLength(2);
  });
});

it.each(['Much thinner air than your baseline. Start at 134 and work down.', 'The needle is at its lean limit.'])(
  'says at 1,555 m: %s',
  async (expectedText) => {
    await renderApp({ conditions: createSampleConditions({ altitudeM: 1555 }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('walks from the base jet to the rounded size', async () => {
  await renderKart({ fuelId: 'e10', highAdjPct: 2 }, { conditions: createSampleConditions({ tempC: 30 }) });

  await tapControls('Why this jet');

  expect(screen.getAllByText(/^1\d\d(\.\d)?$/).map((node) => String(node.props.children))).toEqual([
    '140.0',
    '136.6',
    '137.9',
    '140.7',
    '141',
  ]);
});

it('switches karts from a list that shows each kart’s jet', async () => {
  await renderApp({ profiles: [createSampleProfile(), MINI] });

  await tapControls(/Switch or edit kart/, /^Mini 8, main jet 98/);

  expect(screen.getByLabelText('Main jet 98')).toBeOnTheScreen();
});

describe('after an offline relaunch 4 h later', () => {
  beforeEach(async () => {
    const app = await renderApp();
    await runAndSettle(() => {
      app.services.connectivity.setConnected(false);
      app.services.clock.advanceTime(4 * HOUR_MS);
    });
    await relaunchApp(app);
  });

  it('shows the stale chip', () => {
    expect(screen.getByText('Weather is over 3 h old')).toBeOnTheScreen();
  });

  it('shows the stored forecast into tomorrow', () => {
    expect(screen.getByLabelText('Sunday 15:00: jet 138, clip 3, 25°')).toBeOnTheScreen();
  });

  it('names the jets to have ready today', () => {
    expect(screen.getByText('Have 138 to 141 ready')).toBeOnTheScreen();
  });
});

describe('fitted setup', () => {
  it.each([
    [{ fittedMainJet: null }, 'No fitted setup yet'],
    [{ fittedMainJet: 140 }, 'Keep what is fitted'],
    [{ fittedMainJet: 142 }, 'Go 2 smaller'],
    [{ fittedMainJet: 138 }, 'Your fitted 138 is now too lean'],
    [{ fittedClip: 4 }, 'Move the clip to 3'],
  ])('with %j says: %s', async (run, expectedText) => {
    await renderApp({ runs: [createSampleRun(run)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('logs the fitted jet and three ratings in five taps', async () => {
    const { stores } = await renderApp();

    await tapControls('I fitted this', 'Rate this run', 'Low, Rich', 'Mid, Right', 'High, Lean');

    expect(stores.runs.getState().records).toMatchObject([
      { fittedMainJet: 140, fittedClip: 3, ratingLow: 'rich', ratingMid: 'right', ratingHigh: 'lean' },
    ]);
  });
});

describe('learning', () => {
  const goodRuns = ['a', 'b', 'c'].map((id) =>
    createSampleRun({ id, fittedMainJet: 138, ratingHigh: 'right', bestLapMs: 47_912 }),
  );

  it('applies a suggested baseline only after a tap', async () => {
    await renderApp({ runs: goodRuns });
    expect(screen.getByText('Your last 3 good runs point to 138')).toBeOnTheScreen();
    expect(screen.getByLabelText('Main jet 140')).toBeOnTheScreen();

    await tapControls('Use 138 as my baseline');

    expect(screen.getByLabelText('Main jet 138')).toBeOnTheScreen();
  });

  it('links a lean warning to its run', async () => {
    await renderApp({ runs: [createSampleRun({ ratingHigh: 'lean' })] });

    await tapControls(/^This jet may run lean/);

    expect(screen.getByText('Today, 08:40')).toBeOnTheScreen();
  });

  it('lists runs in similar air with jet, ratings and best lap', async () => {
    await renderApp({ runs: goodRuns });

    expect(
      screen.getAllByRole('button', { name: /fitted jet 138, clip 3, High right, best lap 47.912$/ }),
    ).toHaveLength(3);
  });
});

it('opens the kart of a tapped alert', async () => {
  const { services } = await renderApp({ profiles: [createSampleProfile(), MINI] });
  await tapControls('Settings tab', 'Help and feedback');

  await runAndSettle(() => services.notifications.taps.emit('pitjet://results/mini'));

  expect(screen.getByLabelText('Main jet 98')).toBeOnTheScreen();
});

it('replaces the fitted advice by a warning when the forecast has outrun the reading', async () => {
  const { services } = await renderApp({ runs: [createSampleRun()] });

  await runAndSettle(() => services.clock.advanceTime(12 * HOUR_MS));

  expect(screen.getByText('The forecast now needs 141')).toBeOnTheScreen();
  expect(screen.queryByText('Keep what is fitted')).toBeNull();
});

it('still alerts for the track day’s kart after a refresh on another kart', async () => {
  const { services } = await renderApp({ profiles: [createSampleProfile(), MINI] });
  await tapControls('Start track day', 'Results tab', /Switch or edit kart/, /^Mini 8, main jet/);
  services.weather.model = () => ({ tempC: 10, rhPct: 62, pressureHpa: 1018 });

  await tapControls('Refresh weather');

  expect(services.notifications.listDelivered()).toMatchObject([{ title: 'Kart 27: main jet 142 now' }]);
});

it('warns of a lean rating on a run that was saved without a fitted jet', async () => {
  await renderApp();

  await tapControls('Save to logbook', 'High, Lean', 'Back');

  expect(screen.getByText('This jet may run lean')).toBeOnTheScreen();
});

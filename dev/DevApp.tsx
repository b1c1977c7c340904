import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';

import { type DevSetup, loadDevSetup } from './devSetup';
import { type DevLaunch, launchDevApp } from './launchDevApp';
import { App } from '../src/App';
import { DevMenu } from './menu/DevMenu';

const CLOCK_TICK_MS = 250;

/** Reads the page's query string and removes it, so that a reload keeps the stored data. */
function consumeQuery(): URLSearchParams {
  if (Platform.OS !== 'web') return new URLSearchParams();
  const query = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);
  return query;
}

function RunningApp({ launch, onRelaunch }: { launch: DevLaunch; onRelaunch: (setup: DevSetup) => void }): ReactNode {
  useReactQueryDevTools(launch.container.queryClient);

  // The fake clock follows real time, so that timers fire and data ages.
  useEffect(() => {
    let previousTickMs = Date.now();
    const interval = setInterval(() => {
      const elapsedMs = Date.now() - previousTickMs;
      previousTickMs += elapsedMs;
      launch.fakes.clock.advanceTime(elapsedMs);
    }, CLOCK_TICK_MS);
    return () => clearInterval(interval);
  }, [launch]);

  return (
    <View style={{ flex: 1 }}>
      <View style={{ flex: 1, overflow: 'hidden' }}>
        <App container={launch.container} />
      </View>
      {launch.setup.hasMenu && <DevMenu launch={launch} onRelaunch={onRelaunch} />}
    </View>
  );
}

export function DevApp(): ReactNode {
  const [launch, setLaunch] = useState<DevLaunch | null>(null);

  useEffect(() => {
    const query = consumeQuery();
    void loadDevSetup(query)
      .then((setup) => launchDevApp(setup, query.get('link')))
      .then(setLaunch);
  }, []);

  function relaunchApp(setup: DevSetup): void {
    setLaunch(null);
    void launchDevApp(setup, null).then(setLaunch);
  }

  return launch && <RunningApp launch={launch} onRelaunch={relaunchApp} />;
}

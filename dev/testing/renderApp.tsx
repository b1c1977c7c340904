import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { waitForIdle } from './launchContainer';
import { App } from '../../src/App';
import { createAppContainer } from '../../src/container/createAppContainer';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from '../samples/seedStorage';

/** Runs `action`, then waits for the renders, effects and animations that follow from it. */
export async function runAndSettle(action = () => undefined) {
  await act(async () => void action());
  await act(waitForIdle);
  await act(waitForIdle);
}

/** Renders the whole app on whatever `services.storage` holds. */
export async function renderStoredApp(services = createFakeServices()) {
  const container = createAppContainer(services);
  render(<App container={container} />);
  await runAndSettle();
  return container;
}

export async function renderApp(seed = {}, services = createFakeServices()) {
  await seedStorage(services, seed, services.weather.model);
  return renderStoredApp(services);
}

export function relaunchApp({ services }) {
  screen.unmount();
  return renderStoredApp(services);
}

export function getControl(name) {
  return screen.getByRole(/button|radio|checkbox|switch/, { name });
}

export async function tapControls(...names) {
  for (const name of names) await runAndSettle(() => fireEvent.press(getControl(name)));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
    await runAndSettle(() => fireEvent(screen.getByLabelText(label), 'blur'));
  }
}

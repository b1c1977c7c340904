import type { FaultName } from '../../dev/faults';
import { createSampleCalculation, createSampleSnapshot } from '../../dev/samples/sampleRecords';
import { encodeSnapshotFragment } from '../../src/contracts/snapshotFragment';

/** A control to tap, or the texts to type into fields. */
type Step = string | RegExp | Record<string, string>;

export interface AppState {
  scenario: string;
  fault?: FaultName;
  link?: string;
  steps?: Step[];
  /** Text that proves the state has been reached. */
  expectedText: string | RegExp;
  /** Scrolls `expectedText` to the top. */
  shouldScroll?: boolean;
  /** Also captured at iPad size and with large text. */
  isMain?: boolean;
}

export const SAMPLE_FRAGMENT = encodeSnapshotFragment(createSampleSnapshot(createSampleCalculation({ highAdjPct: 2 })));

const UNKNOWN_LINK = 'pitjet://s/AAAAAAAAAAAA';
const EDIT_KART = [/Switch or edit kart/, 'Edit Kart 27'];
const NEW_KART = ['Set up an engine', 'GP'];
const FETCH = ['Enter conditions', 'Fetch weather'];
const START_DAY = ['Track day tab', 'Start track day'];
const OPEN_RUN = ['Logbook tab', /^09:35/];
const OPEN_HELP = ['Settings tab', 'Help and feedback'];

// prettier-ignore
export const APP_STATES: Record<string, AppState> = {
  'onboarding-units': { scenario: 'first-launch', expectedText: 'Your units', isMain: true },
  'onboarding-location': { scenario: 'first-launch', steps: ['Continue'], expectedText: 'Use my location' },
  'engine-unpicked': { scenario: 'no-engine', steps: ['Set up an engine'], expectedText: 'Save engine' },
  'engine-new': { scenario: 'no-engine', steps: NEW_KART, expectedText: 'Add a jet that ran well', isMain: true },
  'engine-invalid': { scenario: 'race-day', steps: [...EDIT_KART, { 'Float height': '99' }], expectedText: 'For your records', shouldScroll: true },
  'engine-changed': { scenario: 'race-day', steps: [...EDIT_KART, 'SV'], expectedText: 'You changed the engine' },
  'engine-delete': { scenario: 'race-day', steps: [...EDIT_KART, 'Delete this kart'], expectedText: 'Delete Kart 27?' },
  'engine-discard': { scenario: 'no-engine', steps: [...NEW_KART, 'Back'], expectedText: 'Discard your changes?' },
  'engine-homologation': { scenario: 'race-day', steps: ['Check your sheet'], expectedText: 'Fixed parts' },
  'engine-fuel': { scenario: 'no-engine', steps: [...NEW_KART, /^Fuel,/], expectedText: 'Oxygenated' },
  'engine-custom-fuel': { scenario: 'no-engine', steps: [...NEW_KART, /^Fuel,/, /^Custom/, { 'Air-fuel ratio': '14,4', Density: '0,745' }], expectedText: 'The formula’s reference' },
  'engine-baseline': { scenario: 'no-engine', steps: ['Set up an engine', 'SV', 'Save engine'], expectedText: 'The air on that day' },
  'engine-owned-jets': { scenario: 'lean-warning', steps: [...EDIT_KART, /^Jets I own/], expectedText: 'Show all sizes' },
  'kart-switcher': { scenario: 'race-day', steps: [/Switch or edit kart/], expectedText: 'Your karts', isMain: true },
  'conditions': { scenario: 'race-day', steps: ['Edit conditions'], expectedText: 'Dew point', isMain: true },
  'conditions-empty': { scenario: 'no-weather', steps: ['Enter conditions'], expectedText: 'No weather yet' },
  'conditions-us-units': { scenario: 'thin-air', steps: ['Edit conditions', { Temperature: '100.5', Altitude: '11,483', Pressure: '19.42' }], expectedText: 'at sea level' },
  'conditions-invalid': { scenario: 'race-day', steps: ['Edit conditions', { Temperature: '71', Pressure: '101' }], expectedText: 'Pressure must be' },
  'conditions-pressure-question': { scenario: 'race-day', steps: ['Edit conditions', { Pressure: '858', Altitude: '1400' }, 'Show jetting'], expectedText: 'Is this pressure right?', isMain: true },
  'conditions-carry-over': { scenario: 'stale-data', steps: ['Edit conditions', 'Use phone barometer', 'Show jetting'], expectedText: 'Is the rest still right?' },
  'conditions-loading': { scenario: 'no-weather', fault: 'backend-slow', steps: [...FETCH, 'No'], expectedText: 'No weather yet' },
  'conditions-track-question': { scenario: 'no-weather', fault: 'backend-slow', steps: FETCH, expectedText: 'Is this the track?' },
  'conditions-failed': { scenario: 'no-weather', fault: 'backend-down', steps: [...FETCH, 'No'], expectedText: 'could not be fetched' },
  'conditions-out-of-range': { scenario: 'no-weather', fault: 'weather-out-of-range', steps: [...FETCH, 'No'], expectedText: 'is outside' },
  'conditions-offline': { scenario: 'offline', fault: 'barometer-denied', steps: ['Edit conditions', 'Use phone barometer'], expectedText: 'needs permission' },
  'conditions-location-denied': { scenario: 'location-denied', steps: FETCH, expectedText: 'Location is off' },
  'conditions-location-imprecise': { scenario: 'no-weather', fault: 'location-imprecise', steps: FETCH, expectedText: 'only approximate' },
  'tracks-nearest': { scenario: 'race-day', steps: ['Edit conditions', /^South Garda/], expectedText: 'Nearest first' },
  'tracks-search': { scenario: 'location-denied', steps: ['Enter conditions', /^Choose your track/, { 'Search tracks': 'international' }], expectedText: 'Eastern Creek' },
  'tracks-no-match': { scenario: 'location-denied', steps: ['Enter conditions', /^Choose your track/, { 'Search tracks': 'xyz' }], expectedText: 'No track matches' },
  'results': { scenario: 'race-day', expectedText: 'Go 2 smaller', isMain: true },
  'results-adjustment': { scenario: 'race-day', expectedText: 'Fine adjustment', shouldScroll: true, isMain: true },
  'results-clip-changes': { scenario: 'falling-density', steps: ['Increase high adjustment'], expectedText: 'Fine adjustment', shouldScroll: true },
  'results-learning': { scenario: 'race-day', expectedText: 'good runs point to', shouldScroll: true },
  'results-fitted': { scenario: 'no-runs', steps: ['I fitted this'], expectedText: 'Keep what is fitted' },
  'results-lean': { scenario: 'lean-warning', expectedText: 'This jet may run lean' },
  'results-thin-air': { scenario: 'thin-air', expectedText: 'No fitted setup yet' },
  'results-richer-forecast': { scenario: 'rising-density', expectedText: 'The forecast now needs' },
  'results-stale': { scenario: 'stale-data', expectedText: 'Weather is over' },
  'results-refreshing': { scenario: 'race-day', fault: 'backend-slow', steps: ['Refresh weather'], expectedText: 'Go 2 smaller' },
  'results-refresh-failed': { scenario: 'race-day', fault: 'backend-down', steps: ['Refresh weather'], expectedText: 'could not be fetched' },
  'results-no-engine': { scenario: 'no-engine', expectedText: 'No engine yet' },
  'results-no-weather': { scenario: 'no-weather', expectedText: 'What is the air like' },
  'why-this-jet': { scenario: 'thin-air', steps: ['Why this jet'], expectedText: 'Nearest size' },
  'track-mode': { scenario: 'race-day', steps: ['Track mode'], expectedText: 'Tap to exit', isMain: true },
  'track-mode-stale': { scenario: 'stale-data', steps: ['Track mode'], expectedText: 'Tap to exit' },
  'track-mode-thin-air': { scenario: 'thin-air', steps: ['Track mode'], expectedText: 'Tap to exit' },
  'track-day-not-started': { scenario: 'race-day', steps: ['Track day tab'], expectedText: 'one glance away' },
  'track-day-no-engine': { scenario: 'no-engine', steps: ['Track day tab'], expectedText: 'Set up an engine first' },
  'track-day': { scenario: 'race-day', steps: START_DAY, expectedText: 'Watching the weather', isMain: true },
  'track-day-no-forecast': { scenario: 'thin-air', fault: 'offline', steps: START_DAY, expectedText: 'Not watching the weather' },
  'track-day-notifications-denied': { scenario: 'race-day', fault: 'notifications-denied', steps: START_DAY, expectedText: 'Notifications are off' },
  'track-day-activities-off': { scenario: 'race-day', fault: 'live-activities-off', steps: START_DAY, expectedText: 'Live Activities are off' },
  'track-day-activity-dismissed': { scenario: 'race-day', fault: 'live-activity-dismissed', steps: START_DAY, expectedText: 'Tap to put it back' },
  'track-day-stop': { scenario: 'race-day', steps: [...START_DAY, 'Stop track day'], expectedText: 'Stop the track day?' },
  'track-day-ended': { scenario: 'race-day', steps: [...START_DAY, 'Stop track day', 'Stop'], expectedText: 'Your track day ended' },
  'logbook': { scenario: 'race-day', steps: ['Logbook tab'], expectedText: 'Jet against air', isMain: true },
  'logbook-empty': { scenario: 'no-runs', steps: ['Logbook tab'], expectedText: 'No runs yet' },
  'logbook-waiting': { scenario: 'thin-air', fault: 'offline', steps: ['Logbook tab'], expectedText: 'Waiting to sync' },
  'logbook-signed-out': { scenario: 'race-day', fault: 'icloud-signed-out', steps: ['Logbook tab', 'Mini 8'], expectedText: 'Not signed in' },
  'logbook-icloud-full': { scenario: 'race-day', fault: 'icloud-full', steps: ['Logbook tab'], expectedText: 'iCloud is full' },
  'logbook-upload-question': { scenario: 'race-day', fault: 'icloud-data-deleted', steps: ['Logbook tab', /was removed from iCloud/], expectedText: 'Upload to iCloud?' },
  'run': { scenario: 'race-day', steps: OPEN_RUN, expectedText: 'How it ran', isMain: true },
  'run-new': { scenario: 'thin-air', steps: ['Save to logbook'], expectedText: 'Not recorded' },
  'run-invalid': { scenario: 'race-day', steps: [...OPEN_RUN, { 'Best lap': '47912' }], expectedText: 'Best lap must', shouldScroll: true },
  'run-baseline': { scenario: 'race-day', steps: [...OPEN_RUN, 'Use as my baseline'], expectedText: 'Before:' },
  'run-delete': { scenario: 'race-day', steps: [...OPEN_RUN, 'Delete run'], expectedText: 'Delete this run?' },
  'share': { scenario: 'race-day', steps: ['Share jetting'], expectedText: 'Scan with any phone', isMain: true },
  'share-uploading': { scenario: 'race-day', fault: 'backend-slow', steps: ['Share jetting'], expectedText: 'Scan with any phone' },
  'share-offline': { scenario: 'thin-air', fault: 'offline', steps: ['Share jetting'], expectedText: 'inside the link' },
  'shared-view': { scenario: 'first-launch', link: `pitjet://s#${SAMPLE_FRAGMENT}`, expectedText: 'Set by homologation' },
  'shared-view-loading': { scenario: 'first-launch', link: UNKNOWN_LINK, fault: 'backend-slow', expectedText: 'Opening the jetting' },
  'shared-view-offline': { scenario: 'first-launch', link: UNKNOWN_LINK, fault: 'offline', expectedText: 'You are offline' },
  'shared-view-failed': { scenario: 'first-launch', link: UNKNOWN_LINK, fault: 'backend-down', expectedText: 'Could not open' },
  'shared-view-not-found': { scenario: 'first-launch', link: UNKNOWN_LINK, expectedText: 'Jetting not found' },
  'shared-view-damaged': { scenario: 'first-launch', link: 'pitjet://s#WzEs', expectedText: 'This link is damaged' },
  'fuel-mix-empty': { scenario: 'no-engine', steps: ['Fuel mix tab'], expectedText: 'Enter the fuel and the ratio' },
  'fuel-mix': { scenario: 'no-engine', steps: ['Fuel mix tab', { Fuel: '5', Ratio: '50' }], expectedText: '3.38', isMain: true },
  'fuel-mix-invalid': { scenario: 'no-engine', steps: ['Fuel mix tab', /Find ratio/, { Fuel: '5', Oil: '10' }], expectedText: 'That gives 1:500' },
  'settings': { scenario: 'race-day', steps: ['Settings tab'], expectedText: 'Add a kart', isMain: true },
  'settings-alerts': { scenario: 'thin-air', fault: 'notifications-denied', steps: ['Settings tab'], expectedText: 'Weather alerts', shouldScroll: true },
  'help': { scenario: 'race-day', steps: OPEN_HELP, expectedText: 'Counting the clip' },
  'help-credits': { scenario: 'race-day', steps: OPEN_HELP, expectedText: 'Where the data comes from', shouldScroll: true },
  'report-problem': { scenario: 'race-day', steps: ['Report a problem'], expectedText: 'Also sent' },
  'storage-corrupt': { scenario: 'race-day', fault: 'storage-corrupt', expectedText: 'Could not read' },
  'storage-full': { scenario: 'race-day', fault: 'storage-full', expectedText: 'Could not save' },
  'error-boundary': { scenario: 'race-day', fault: 'render-error', expectedText: 'Something went wrong' },
};

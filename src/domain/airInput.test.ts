import { formatAirInput, parseAirFields } from './airInput';
import { METRIC_UNITS, US_UNITS } from './units';

const INPUT = { tempC: '20', rhPct: '50', pressureHpa: '1013', pressureKind: 'sea', altitudeM: '0' };

it.each([
  ['tempC', '−4', US_UNITS, -20],
  ['tempC', '122', US_UNITS, 50],
  ['pressureHpa', '25.10', US_UNITS, 850],
  ['pressureHpa', '814', { ...METRIC_UNITS, pressUnit: 'mmHg' }, 1085],
  ['altitudeM', '11,483', US_UNITS, 3500],
])('accepts the displayed limit of %s, %s', (name, text, units, expectedValue) => {
  expect(parseAirFields({ ...INPUT, [name]: text }, units)[name]).toEqual({ value: expectedValue });
});

it.each([
  ['tempC', '123', 'Temperature must be from −4 to 122\u00A0°F.'],
  ['pressureHpa', '32.05', 'Pressure must be from 25.10 to 32.04\u00A0inHg.'],
  ['rhPct', 'damp', 'Humidity must be a number from 0 to 100\u00A0%.'],
  ['altitudeM', '', 'Altitude is needed: enter a number from −328 to 11,483\u00A0ft.'],
])('names the field and its range in the user’s units when %s is %j', (name, text, error) => {
  expect(parseAirFields({ ...INPUT, [name]: text }, US_UNITS)[name]).toEqual({ error });
});

it('accepts a station pressure under 850 hPa whose sea-level equivalent is valid', () => {
  const input = { ...INPUT, pressureHpa: '24.88', pressureKind: 'station', altitudeM: '5,085' };

  expect(parseAirFields(input, US_UNITS).pressureHpa.value).toBeCloseTo(842.5, 1);
});

it('rejects a station pressure under 850 hPa at sea level', () => {
  expect(
    parseAirFields({ ...INPUT, pressureHpa: '842', pressureKind: 'station' }, METRIC_UNITS).pressureHpa.error,
  ).toMatch('from 850 to 1085');
});

it('points to the other kind when a sea-level pressure is valid only as a station pressure', () => {
  expect(parseAirFields({ ...INPUT, pressureHpa: '842', altitudeM: '1550' }, METRIC_UNITS).pressureHpa.error).toMatch(
    'choose Station pressure',
  );
});

it('formats a reading in US units', () => {
  const reading = { tempC: 20, rhPct: 50, pressureHpa: 1013.25, pressureKind: 'sea', altitudeM: 1550 };

  expect(formatAirInput(reading, US_UNITS)).toMatchObject({ tempC: '68', pressureHpa: '29.92', altitudeM: '5,085' });
});

import { assert, constantFrom, property, string } from 'fast-check';
import { parse } from 'papaparse';

import { formatRunsCsv } from './runsCsv';
import { createSampleCalculation, createSampleRun } from '../../dev/samples/sampleRecords';
import { METRIC_UNITS, US_UNITS } from '../domain/units';

function formatRun(run, decimalSeparator = '.', units = METRIC_UNITS) {
  return formatRunsCsv([run], { units, decimalSeparator, getTrackName: () => 'Autodrom Biłgoraj' });
}

describe.each([
  ['.', ','],
  [',', ';'],
])('with the decimal mark %j and the delimiter %j', (decimalSeparator, delimiter) => {
  const readRow = (run) =>
    parse(formatRun(run, decimalSeparator), { header: true, delimiter, newline: '\r\n' }).data[0];

  it('reads back notes with quotes, line breaks, delimiters and accents', () => {
    const notes = 'Felt "flat"; però, ok\nżółta flaga =1+1';

    expect(readRow(createSampleRun({ notes })).Notes).toBe(notes);
  });

  it.each(['=1+1', '+2 on the main', '-1 clip', '@home', ' =1+1', '=1+1\nsecond line'])(
    'escapes the formula %j',
    (notes) => {
      expect(readRow(createSampleRun({ notes })).Notes).toBe(`'${notes}`);
    },
  );

  it('keeps a negative temperature a number', () => {
    expect(readRow(createSampleRun({}, createSampleCalculation({}, { tempC: -5.5 })))['Temperature (°C)']).toBe(
      `-5${decimalSeparator}5`,
    );
  });

  it('writes the best lap in seconds', () => {
    expect(readRow(createSampleRun({ bestLapMs: 62_345 }))['Best lap (s)']).toBe(`62${decimalSeparator}345`);
  });

  it('keeps any notes inside their cell', () => {
    assert(
      property(string({ unit: constantFrom(...'a",;\n\r é') }), (text) => {
        expect(readRow(createSampleRun({ notes: `x${text}` }))).toMatchObject({ Notes: `x${text}`, 'Main jet': '140' });
      }),
    );
  });
});

it('starts with a byte order mark', () => {
  expect(formatRun(createSampleRun())).toMatch(/^\uFEFFSaved at,Kart,Track,/);
});

it('uses the user’s units in headers and values', () => {
  const [row] = parse(formatRun(createSampleRun(), '.', US_UNITS), { header: true }).data;

  expect(row).toMatchObject({ 'Temperature (°F)': '62.6', 'Pressure (inHg)': '30.06', 'Altitude (ft)': '410' });
});

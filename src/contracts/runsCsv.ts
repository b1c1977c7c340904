import { formatISO9075 } from 'date-fns/formatISO9075';
import { unparse } from 'papaparse';

import { roundToDecimals } from '../domain/rounding';
import type { Run } from '../domain/run';
import { convertFromMetric, type UnitPreferences, UNITS } from '../domain/units';

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^(?:\s*[=+\-@]|[\t\r\n])/;

interface CsvOptions {
  units: UnitPreferences;
  decimalSeparator: '.' | ',';
  getTrackName: (trackId: string | null) => string | null;
}

type CellValue = string | number | null;
type Column = [header: string, getValue: (run: Run) => CellValue];

function listColumns({ units, getTrackName }: CsvOptions): Column[] {
  const temperature = UNITS[units.tempUnit];
  const pressure = UNITS[units.pressUnit];
  const altitude = UNITS[units.altUnit];
  return [
    ['Saved at', (run) => formatISO9075(run.createdAt)],
    ['Kart', (run) => run.setup.profileName],
    ['Track', (run) => getTrackName(run.conditions.trackId)],
    ['Fitted main jet', (run) => run.fittedMainJet],
    ['Fitted clip', (run) => run.fittedClip],
    ['Low rating', (run) => run.ratingLow],
    ['Mid rating', (run) => run.ratingMid],
    ['High rating', (run) => run.ratingHigh],
    ['Laps', (run) => run.laps],
    ['Best lap (s)', (run) => run.bestLapMs && run.bestLapMs / 1000],
    ['Max RPM', (run) => run.maxRpm],
    ['Notes', (run) => run.notes],
    ['Main jet', (run) => run.result.mainJet],
    ['Exact main jet', (run) => roundToDecimals(run.result.unroundedMainJet, 2)],
    ['Clip', (run) => run.result.clip],
    [
      `Temperature (${temperature.symbol})`,
      (run) => roundToDecimals(convertFromMetric(run.conditions.tempC, temperature), 1),
    ],
    ['Humidity (%)', (run) => roundToDecimals(run.conditions.rhPct, 1)],
    [
      `Pressure (${pressure.symbol})`,
      (run) => roundToDecimals(convertFromMetric(run.conditions.pressureHpa, pressure), 2),
    ],
    ['Pressure kind', (run) => (run.conditions.pressureKind === 'sea' ? 'sea level' : 'station')],
    [
      `Altitude (${altitude.symbol})`,
      (run) => roundToDecimals(convertFromMetric(run.conditions.altitudeM, altitude), 0),
    ],
    ['Weather source', (run) => (run.conditions.source === 'manual' ? 'manual' : 'fetched')],
    ['Weather time', (run) => formatISO9075(run.conditions.fetchedAt)],
    ['Air density (kg/m³)', (run) => roundToDecimals(run.result.densityKgM3, 4)],
    [
      `Density altitude (${altitude.symbol})`,
      (run) => roundToDecimals(convertFromMetric(run.result.densityAltM, altitude), 0),
    ],
    ['Relative HP (%)', (run) => roundToDecimals(run.result.relHpPct, 1)],
    ['Icing at full throttle', (run) => run.result.icing.fullThrottle],
    ['Icing at idle', (run) => run.result.icing.idle],
    ['Icing on the grid', (run) => run.result.icing.grid],
    ['Engine', (run) => run.setup.engineName],
    ['Homologation', (run) => run.setup.homologationCode],
    ['Needle', (run) => run.result.needle],
    ['Spray nozzle', (run) => run.result.sprayNozzle],
    ['Idle diffuser', (run) => run.result.idleDiffuser],
    ['Idle jet', (run) => run.result.idleJet],
    ['Fuel', (run) => run.setup.fuelLabel],
    ['Fuel jet factor', (run) => roundToDecimals(run.setup.fuelJetFactor, 4)],
    ['High adjustment (%)', (run) => run.setup.highAdjPct],
    ['Mid adjustment (%)', (run) => run.setup.midAdjPct],
  ];
}

/** Papa Parse's `escapeFormulae` would also escape "-5,5", so text is escaped here, where the type is known. */
function formatCell(value: CellValue, decimalSeparator: string): string {
  if (value === null) return '';
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  return FORMULA_PREFIX.test(value) ? `'${value}` : value;
}

/** Formats one row per run, as a spreadsheet with `options.decimalSeparator` expects it. */
export function formatRunsCsv(runs: readonly Run[], options: CsvOptions): string {
  const columns = listColumns(options);
  const fields = columns.map(([header]) => header);
  const data = runs.map((run) => columns.map(([, getValue]) => formatCell(getValue(run), options.decimalSeparator)));
  return BYTE_ORDER_MARK + unparse({ fields, data }, { delimiter: options.decimalSeparator === ',' ? ';' : ',' });
}

export const PRESSURE_KINDS = ['sea', 'station'] as const;
export type PressureKind = (typeof PRESSURE_KINDS)[number];

export const PRESSURE_KIND_LABELS: Record<PressureKind, string> = {
  sea: 'Sea-level pressure',
  station: 'Station pressure',
};

export interface PressureReading {
  pressureHpa: number;
  pressureKind: PressureKind;
  altitudeM: number;
}

export interface AirReading extends PressureReading {
  tempC: number;
  rhPct: number;
}

export interface AirProperties {
  stationPressureHpa: number;
  densityKgM3: number;
  densityAltM: number;
  relHpPct: number;
}

export const ZERO_CELSIUS_K = 273.15;
export const ISA_PRESSURE_EXPONENT = 5.25588;
const ISA_DENSITY_KG_M3 = 1.225;
const DRY_AIR_GAS_CONSTANT = 287.05;
const VAPOUR_GAS_CONSTANT = 461.495;
const TETENS = { pressureHpa: 6.1078, slope: 7.5, offsetC: 237.3 };

/** Station pressure divided by sea-level pressure at `altitudeM` (ISA troposphere, valid to 11,000 m). */
export function calculateIsaPressureRatio(altitudeM: number): number {
  return (1 - 2.25577e-5 * altitudeM) ** ISA_PRESSURE_EXPONENT;
}

/** Returns the pressure of `reading` as `targetKind`, in hPa. */
export function convertPressureKind(reading: PressureReading, targetKind: PressureKind): number {
  if (reading.pressureKind === targetKind) return reading.pressureHpa;
  const ratio = calculateIsaPressureRatio(reading.altitudeM);
  return targetKind === 'station' ? reading.pressureHpa * ratio : reading.pressureHpa / ratio;
}

export function getOtherPressureKind(pressureKind: PressureKind): PressureKind {
  return pressureKind === 'sea' ? 'station' : 'sea';
}

/** Saturation vapour pressure over water (Tetens; within 0.2 % of the ASHRAE table from 5 to 50 °C). */
export function calculateSaturationPressureHpa(tempC: number): number {
  return TETENS.pressureHpa * 10 ** ((TETENS.slope * tempC) / (tempC + TETENS.offsetC));
}

export function calculateRelativeHumidityPct(tempC: number, dewPointC: number): number {
  return (100 * calculateSaturationPressureHpa(dewPointC)) / calculateSaturationPressureHpa(tempC);
}

function calculateVapourPressureHpa(tempC: number, rhPct: number): number {
  return (calculateSaturationPressureHpa(tempC) * rhPct) / 100;
}

/** Inverts `calculateSaturationPressureHpa`. Null for dry air, which has no dew point. */
export function calculateDewPointC(tempC: number, rhPct: number): number | null {
  if (rhPct === 0) return null;
  const exponent = Math.log10(calculateVapourPressureHpa(tempC, rhPct) / TETENS.pressureHpa);
  return (TETENS.offsetC * exponent) / (TETENS.slope - exponent);
}

/** Treats the air as an ideal mixture of dry air and water vapour. Only the dry air produces power. */
export function calculateAirProperties(reading: AirReading): AirProperties {
  const stationPressureHpa = convertPressureKind(reading, 'station');
  const tempK = reading.tempC + ZERO_CELSIUS_K;
  const vapourPressureHpa = calculateVapourPressureHpa(reading.tempC, reading.rhPct);
  const dryDensityKgM3 = ((stationPressureHpa - vapourPressureHpa) * 100) / (DRY_AIR_GAS_CONSTANT * tempK);
  const densityKgM3 = dryDensityKgM3 + (vapourPressureHpa * 100) / (VAPOUR_GAS_CONSTANT * tempK);

  return {
    stationPressureHpa,
    densityKgM3,
    densityAltM: 44330.8 * (1 - (densityKgM3 / ISA_DENSITY_KG_M3) ** 0.234969),
    relHpPct: (100 * dryDensityKgM3) / ISA_DENSITY_KG_M3,
  };
}

import { describeAdjustments } from '../../domain/adjustments';
import type { Calculation } from '../../domain/calculation';
import { formatReading } from '../../domain/conditions';
import { formatFixedParts } from '../../domain/engine';
import { describeKart } from '../../domain/kart';
import { formatBaseline } from '../../domain/profile';
import { METRIC_UNITS } from '../../domain/units';

/** The technical part of a problem report. It has no position, track or kart name. */
export function formatReportDetails(appVersion: string, calculation: Calculation | null): string {
  const versionLine = `Pitjet ${appVersion}`;
  if (!calculation) return versionLine;

  const { kart, conditions, result } = calculation;
  const { baseline } = kart.profile;
  return [
    versionLine,
    `Engine: ${describeKart(kart)} · ${kart.homologation.code}`,
    `Parts: ${formatFixedParts(result)}`,
    `Baseline: ${baseline ? formatBaseline(baseline) : 'none'}`,
    describeAdjustments(kart.profile) ?? 'No adjustment',
    `Air: ${formatReading(conditions, METRIC_UNITS)}`,
    `Result: main jet ${result.mainJet}, clip ${result.clip}`,
  ].join('\n');
}

import type { Calculation } from '../../domain/calculation';
import { REFERENCE_FUEL } from '../../domain/fuel';
import { describeClipLimit, describeOwnedJet } from '../../domain/jettingNotes';
import { formatFixed, formatSignedPct } from '../../domain/numberFormat';
import { calculateChangePct } from '../../domain/rounding';
import { formatDensity } from '../../domain/units';

export interface ExplanationStep {
  title: string;
  detail: string;
  value: string;
}

function formatEffect(before: number, after: number): string {
  return `jet ${formatSignedPct(calculateChangePct(before, after), 1)}`;
}

function formatGrooveCount(grooveCount: number): string {
  return `${grooveCount > 0 ? '+' : ''}${formatFixed(grooveCount, 0)}`;
}

function getBaseTitle({ kart }: Calculation): string {
  return kart.profile.baseline ? 'Your baseline' : 'Starting point';
}

/** The value of each step is the main jet after it. */
export function listMainJetSteps(calculation: Calculation): ExplanationStep[] {
  const { kart, air, jetting } = calculation;
  const { baseMainJet, refDensity, highAdjPct } = kart.parameters;
  const ownedJetText = describeOwnedJet(calculation);
  return [
    {
      title: getBaseTitle(calculation),
      detail: `On ${REFERENCE_FUEL.label}, in air of ${formatDensity(refDensity)}`,
      value: formatFixed(baseMainJet, 1),
    },
    {
      title: 'Today’s air',
      detail: `${formatDensity(air.densityKgM3)}: ${formatEffect(baseMainJet, jetting.airCorrectedMainJet)}`,
      value: formatFixed(jetting.airCorrectedMainJet, 1),
    },
    {
      title: 'Fuel',
      detail: `${kart.fuel.label}: ${formatEffect(1, kart.fuel.jetFactor)}`,
      value: formatFixed(jetting.fuelCorrectedMainJet, 1),
    },
    {
      title: 'High adjustment',
      detail: `Set to ${formatSignedPct(highAdjPct, 0)}`,
      value: formatFixed(jetting.unroundedMainJet, 1),
    },
    { title: 'Nearest size', detail: 'A tie goes to the larger jet', value: String(jetting.calculatedMainJet) },
    ...(ownedJetText ? [{ title: 'Jets you own', detail: ownedJetText, value: String(jetting.mainJet) }] : []),
  ];
}

export function listClipSteps(calculation: Calculation): ExplanationStep[] {
  const { kart, jetting } = calculation;
  return [
    { title: getBaseTitle(calculation), detail: 'Groove from the top', value: String(kart.parameters.baseClip) },
    {
      title: 'Today’s air',
      detail: `Density ${formatSignedPct(jetting.densityChangePct, 1)}: one groove per full 3\u00A0%`,
      value: formatGrooveCount(jetting.airClipSteps),
    },
    {
      title: 'Mid adjustment',
      detail: `Set to ${formatSignedPct(kart.parameters.midAdjPct, 0)}: one groove per 5\u00A0%`,
      value: formatGrooveCount(jetting.adjustmentClipSteps),
    },
    {
      title: 'Clip',
      detail: describeClipLimit(calculation) ?? '1 is the leanest, 5 the richest',
      value: String(jetting.clip),
    },
  ];
}

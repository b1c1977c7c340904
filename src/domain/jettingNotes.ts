import type { Calculation } from './calculation';
import { CLIP_RANGE } from './limits';
import { isJetMissing } from './ownedJets';

// Each function returns one sentence for the user, or null when its case does not apply.

export function describeThinAir({ kart, jetting }: Calculation): string | null {
  if (jetting.cautiousMainJet === null) return null;
  return `Much thinner air than ${kart.profile.baseline ? 'your baseline' : 'the starting point'}. Start at ${jetting.cautiousMainJet} and work down.`;
}

export function describeClipLimit({ jetting }: Calculation): string | null {
  if (!jetting.isClipAtLimit) return null;
  return `The needle is at its ${jetting.clip === CLIP_RANGE.min ? 'lean' : 'rich'} limit.`;
}

export function describeOwnedJet({ kart, jetting }: Calculation): string | null {
  if (!isJetMissing(jetting.calculatedMainJet, kart.profile.availableJetSizes)) return null;
  if (jetting.mainJet === jetting.calculatedMainJet) return `You do not own a ${jetting.mainJet}. Do not go smaller.`;
  return `You do not own a ${jetting.calculatedMainJet}; ${jetting.mainJet} is your next larger jet.`;
}

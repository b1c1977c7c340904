import { calculateChangePct } from './rounding';

const MAX_SUBSTITUTION_PCT = 3;

/** Returns the smallest of `availableJetSizes` from `mainJet` to 3 % above it, or else `mainJet`. Never a smaller size. */
export function selectOwnedJet(mainJet: number, availableJetSizes: readonly number[]): number {
  const candidates = availableJetSizes.filter(
    (size) => size >= mainJet && calculateChangePct(mainJet, size) <= MAX_SUBSTITUTION_PCT,
  );
  return candidates.length > 0 ? Math.min(...candidates) : mainJet;
}

/** False when `availableJetSizes` is empty, because the user has then not listed any sizes. */
export function isJetMissing(mainJet: number, availableJetSizes: readonly number[]): boolean {
  return availableJetSizes.length > 0 && !availableJetSizes.includes(mainJet);
}

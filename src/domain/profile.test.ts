import {
  changeEngine,
  changeHomologation,
  confirmParts,
  isBaselineRequired,
  setBaseline,
  suggestProfileName,
} from './profile';
import { createSampleProfile } from '../../dev/samples/sampleRecords';
import { getEngine } from '../catalog/engines';

const [GP_HOMOLOGATION] = getEngine('gp').homologations;
const GP_PARTS = { needle: 'K33', sprayNozzle: 'DP 268', idleDiffuser: 'CD1', idleJet: 60 };
const PROFILE = createSampleProfile({ highAdjPct: -4, midAdjPct: 5, confirmedParts: GP_PARTS });

it('resets both adjustments with a new baseline', () => {
  expect(setBaseline(PROFILE, PROFILE.baseline)).toMatchObject({ highAdjPct: 0, midAdjPct: 0 });
});

it('clears the values of the previous engine', () => {
  expect(changeEngine(PROFILE, getEngine('shifter'), PROFILE)).toMatchObject({
    baseline: null,
    confirmedParts: null,
    highAdjPct: 0,
  });
});

it('restores the saved values when the user returns to the saved engine', () => {
  const draft = changeEngine(PROFILE, getEngine('mini'), PROFILE);

  expect(changeEngine(draft, getEngine('gp'), PROFILE)).toEqual(PROFILE);
});

it('clears only the confirmation for another homologation with the same parts', () => {
  const [first, second] = getEngine('mini').homologations;
  const profile = createSampleProfile({ engineId: 'mini', confirmedParts: first });

  expect(changeHomologation(profile, first, second)).toMatchObject({
    confirmedParts: null,
    baseline: profile.baseline,
  });
});

describe.each([{ needle: 'K98' }, { sprayNozzle: 'DP 264' }])('with the corrected part %j', (correction) => {
  const draft = confirmParts(PROFILE, GP_HOMOLOGATION, { ...GP_PARTS, ...correction });

  it('clears the baseline', () => {
    expect(draft.baseline).toBeNull();
  });

  it('requires a new baseline', () => {
    expect(isBaselineRequired(draft, GP_HOMOLOGATION)).toBe(true);
  });
});

it.each([{ idleJet: 55 }, { sprayNozzle: 'dp268' }])('keeps the baseline after the correction %j', (correction) => {
  expect(confirmParts(PROFILE, GP_HOMOLOGATION, { ...GP_PARTS, ...correction }).baseline).toBe(PROFILE.baseline);
});

it('numbers a suggested name that is taken', () => {
  expect(suggestProfileName(getEngine('gp'), ['ROK GP', 'ROK GP 2'])).toBe('ROK GP 3');
});

import { assert, boolean, constantFrom, property, record } from 'fast-check';

import { mergeRemoteRecord } from './recordMerge';
import { editRecord } from './syncedRecord';

const EARLIER = '2026-10-10T08:00:00.000Z';
const LATER = '2026-10-10T08:00:00.001Z';
const BASE = { id: 'run', createdAt: EARLIER, updatedAt: EARLIER, deleted: false, notes: 'b' };
const versionArbitrary = record({
  updatedAt: constantFrom(EARLIER, LATER),
  deleted: boolean(),
  notes: constantFrom('a', 'b'),
}).map((fields) => ({ ...BASE, ...fields }));

function selectWinner(first, second) {
  return mergeRemoteRecord(first, second, 'tag').record;
}

it('prefers a later edit to a tombstone', () => {
  expect(selectWinner({ ...BASE, deleted: true }, { ...BASE, updatedAt: LATER }).deleted).toBe(false);
});

it('prefers the tombstone on a tie', () => {
  expect(selectWinner(BASE, { ...BASE, deleted: true, notes: 'a' }).deleted).toBe(true);
});

it('keeps a newer local record pending', () => {
  expect(mergeRemoteRecord({ ...BASE, updatedAt: LATER }, BASE, 'tag')).toMatchObject({
    isPending: true,
    changeTag: 'tag',
  });
});

it('advances updatedAt when the clock is behind', () => {
  expect(editRecord(BASE, {}, 0).updatedAt).toBe(LATER);
});

it('selects the same record in any order of merging', () => {
  assert(
    property(versionArbitrary, versionArbitrary, versionArbitrary, (first, second, third) => {
      expect(selectWinner(selectWinner(first, second), third)).toEqual(
        selectWinner(selectWinner(third, second), first),
      );
    }),
  );
});

import { editRecord } from '../../domain/syncedRecord';
import type { TrackType } from '../../domain/track';
import type { Stores } from '../../stores/createStores';
import { getActiveProfile } from '../../stores/selectors';

/** Advances `updatedAt` by only 1 ms, so that this implicit edit never wins over a baseline from another device. */
export function setTrackType(stores: Stores, trackType: TrackType): void {
  const profile = getActiveProfile(stores);
  const entry = profile && stores.profiles.getEntry(profile.id);
  if (!entry || entry.record.trackType === trackType) return;
  void stores.profiles.putEntries([{ ...entry, record: editRecord(entry.record, { trackType }, 0), isPending: true }]);
}

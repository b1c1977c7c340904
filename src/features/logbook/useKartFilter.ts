import { useMemo, useState } from 'react';

import { useProfiles, useRuns } from '../../container/stateHooks';
import type { Run } from '../../domain/run';

interface KartFilter {
  /** Every kart with a run, deleted karts included. */
  karts: { value: string; label: string }[];
  /** Null shows all karts. */
  profileId: string | null;
  setProfileId: (profileId: string | null) => void;
  filteredRuns: Run[];
}

export function useKartFilter(): KartFilter {
  const runs = useRuns();
  const profiles = useProfiles();
  const [selectedProfileId, setProfileId] = useState<string | null>(null);

  return useMemo(() => {
    const namesById = new Map<string, string>();
    for (const { profileId, setup } of runs) {
      if (!namesById.has(profileId))
        namesById.set(profileId, profiles.find(({ id }) => id === profileId)?.name ?? setup.profileName);
    }
    const profileId = selectedProfileId !== null && namesById.has(selectedProfileId) ? selectedProfileId : null;
    return {
      karts: [...namesById]
        .map(([value, label]) => ({ value, label }))
        .sort((first, second) => first.label.localeCompare(second.label)),
      profileId,
      setProfileId,
      filteredRuns: profileId === null ? runs : runs.filter((run) => run.profileId === profileId),
    };
  }, [runs, profiles, selectedProfileId]);
}

import { useCallback, useMemo, useState } from 'react';

import { resolveKart } from '../../catalog/resolveKart';
import { useContainer } from '../../container/ContainerContext';
import type { Adjustments } from '../../domain/adjustments';
import { type Calculation, createCalculation } from '../../domain/calculation';

interface AdjustedCalculation {
  calculation: Calculation;
  previewAdjustments: (adjustments: Adjustments) => void;
  commitAdjustments: (adjustments: Adjustments) => void;
}

/** Applies a dragged slider to `savedCalculation` in memory. Only a commit writes the profile. */
export function useAdjustments(savedCalculation: Calculation): AdjustedCalculation {
  const { profiles } = useContainer().stores;
  const [preview, setPreview] = useState<Adjustments | null>(null);

  const calculation = useMemo(() => {
    const { kart, conditions } = savedCalculation;
    return preview ? createCalculation(resolveKart({ ...kart.profile, ...preview }), conditions) : savedCalculation;
  }, [savedCalculation, preview]);

  const profileId = savedCalculation.kart.profile.id;
  const commitAdjustments = useCallback(
    (adjustments: Adjustments) => {
      void profiles.updateRecord(profileId, adjustments);
      setPreview(null);
    },
    [profiles, profileId],
  );

  return { calculation, previewAdjustments: setPreview, commitAdjustments };
}

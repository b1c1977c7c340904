import { useMemo, useState } from 'react';

import { resolveKart } from '../../catalog/resolveKart';
import { useContainer } from '../../container/ContainerContext';
import { type Calculation, createCalculation } from '../../domain/calculation';
import type { Adjustments } from '../../domain/snapshot';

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

  function commitAdjustments(adjustments: Adjustments): void {
    void profiles.updateRecord(savedCalculation.kart.profile.id, adjustments);
    setPreview(null);
  }

  return { calculation, previewAdjustments: setPreview, commitAdjustments };
}

import { type ReactNode, useState } from 'react';

import { useEngineDraft } from './EngineSetupContext';
import { FuelChoiceRow } from './FuelChoiceRow';
import { FUELS, getFuel } from '../../catalog/fuels';
import type { Fuel } from '../../domain/fuel';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

/** The fuel of the baseline's day. It expands to the bundled fuels and the kart's custom fuel. */
export function BaselineFuelCard({ fuel, onChange }: { fuel: Fuel; onChange: (fuel: Fuel) => void }): ReactNode {
  const { draft } = useEngineDraft();
  const [isExpanded, setIsExpanded] = useState(false);

  function selectFuel(selectedFuel: Fuel): void {
    setIsExpanded(false);
    onChange(selectedFuel);
  }

  return (
    <ListCard>
      {isExpanded ? (
        [...new Set([...FUELS, getFuel(draft)])].map((option) => (
          <FuelChoiceRow key={option.id} fuel={option} isSelected={option.id === fuel.id} onSelect={selectFuel} />
        ))
      ) : (
        <ListRow title="Fuel on that day" value={fuel.label} onPress={() => setIsExpanded(true)} />
      )}
    </ListCard>
  );
}

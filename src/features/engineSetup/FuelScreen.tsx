import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useEngineDraft } from './EngineSetupContext';
import { FuelChoiceRow } from './FuelChoiceRow';
import { FUELS, getFuel } from '../../catalog/fuels';
import { CUSTOM_FUEL_ID, describeFuelEffect, type Fuel } from '../../domain/fuel';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

export function FuelScreen(): ReactNode {
  const navigation = useNavigation();
  const { draft, setDraft } = useEngineDraft();
  const isCustom = draft.fuelId === CUSTOM_FUEL_ID;

  function selectFuel(fuel: Fuel): void {
    setDraft({ ...draft, fuelId: fuel.id });
    navigation.goBack();
  }

  return (
    <ScreenLayout header={<BackHeader title="Fuel" />}>
      <ListCard>
        {FUELS.map((fuel) => (
          <FuelChoiceRow key={fuel.id} fuel={fuel} isSelected={fuel.id === draft.fuelId} onSelect={selectFuel} />
        ))}
      </ListCard>
      <ListCard isOutlined={isCustom}>
        <ListRow
          icon="fuel"
          title="Custom fuel"
          subtitle={
            isCustom ? `In use. ${describeFuelEffect(getFuel(draft).jetFactor)}` : 'From its air-fuel ratio and density'
          }
          onPress={() => navigation.navigate('CustomFuel')}
        />
      </ListCard>
    </ScreenLayout>
  );
}

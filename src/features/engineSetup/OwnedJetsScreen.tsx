import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useEngineDraft } from './EngineSetupContext';
import { getEngine, getHomologation } from '../../catalog/engines';
import { CARBURETTORS } from '../../domain/engine';
import type { Range } from '../../domain/limits';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { Button } from '../../ui/Button';
import { ChoiceTile } from '../../ui/ChoiceTile';
import { Column, Row } from '../../ui/Flex';
import { Text } from '../../ui/Text';

const COLUMN_COUNT = 5;
const USUAL_SIZES_BELOW_BASE = 20;
const USUAL_SIZES_ABOVE_BASE = 10;

/** Rows start at a multiple of `COLUMN_COUNT`, so that sizes line up as in a jet box. */
function listGridRows({ min, max }: Range): number[][] {
  const firstRowIndex = Math.floor(min / COLUMN_COUNT);
  const rowCount = Math.floor(max / COLUMN_COUNT) - firstRowIndex + 1;
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (firstRowIndex + rowIndex) * COLUMN_COUNT + columnIndex),
  );
}

export function OwnedJetsScreen(): ReactNode {
  const navigation = useNavigation();
  const { draft, setDraft } = useEngineDraft();
  const ownedSizes = draft.availableJetSizes;
  const baseMainJet = draft.baseline?.mainJet ?? getHomologation(draft).baseMainJet;
  const fullRange = CARBURETTORS[getEngine(draft.engineId).carb].mainJetRange;
  const [range, setRange] = useState<Range>({
    min: Math.min(baseMainJet - USUAL_SIZES_BELOW_BASE, ...ownedSizes),
    max: Math.max(baseMainJet + USUAL_SIZES_ABOVE_BASE, ...ownedSizes),
  });

  function toggleSize(size: number): void {
    const sizes = ownedSizes.includes(size)
      ? ownedSizes.filter((ownedSize) => ownedSize !== size)
      : [...ownedSizes, size];
    setDraft({ ...draft, availableJetSizes: sizes.sort((first, second) => first - second) });
  }

  return (
    <ScreenLayout
      header={
        <BackHeader title="Jets I own">
          {ownedSizes.length > 0 && (
            <Button
              label="Clear"
              variant="secondary"
              size="small"
              onPress={() => setDraft({ ...draft, availableJetSizes: [] })}
            />
          )}
        </BackHeader>
      }
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Text variant="paragraph" color="textMuted">
        {
          'Mark the main jets in your box. When the calculated size is missing, Pitjet takes your next larger one within 3\u00A0%, never a smaller one.'
        }
      </Text>
      <Column gap={8}>
        {listGridRows(range).map((sizes) => (
          <Row key={sizes[0]}>
            {sizes.map((size) => (
              <ChoiceTile
                key={size}
                role="checkbox"
                label={String(size)}
                isSelected={ownedSizes.includes(size)}
                onPress={() => toggleSize(size)}
              />
            ))}
          </Row>
        ))}
      </Column>
      {range !== fullRange && <Button label="Show all sizes" variant="secondary" onPress={() => setRange(fullRange)} />}
    </ScreenLayout>
  );
}

import { Fragment, type ReactNode } from 'react';

import { ENGINES } from '../../catalog/engines';
import { CARBURETTOR_IDS, CARBURETTORS, type Engine } from '../../domain/engine';
import { ChoiceTile } from '../../ui/ChoiceTile';
import { Row } from '../../ui/Flex';
import { SectionLabel } from '../../ui/SectionLabel';

export function EnginePicker({
  engineId,
  onSelect,
}: {
  engineId?: string;
  onSelect: (engine: Engine) => void;
}): ReactNode {
  return CARBURETTOR_IDS.map((carburettorId) => (
    <Fragment key={carburettorId}>
      <SectionLabel>{CARBURETTORS[carburettorId].label}</SectionLabel>
      <Row shouldWrap>
        {ENGINES.filter(({ carb }) => carb === carburettorId).map((engine) => (
          <ChoiceTile
            key={engine.id}
            role="radio"
            label={engine.name}
            isSelected={engine.id === engineId}
            onPress={() => onSelect(engine)}
          />
        ))}
      </Row>
    </Fragment>
  ));
}

import { type ReactNode, useState } from 'react';

import type { RunTextName, RunTexts } from './useRunTexts';
import { Row } from '../../ui/Flex';
import { FieldError } from '../../ui/form/FieldError';
import { NotesCard } from '../../ui/form/NotesCard';
import { NumberTile } from '../../ui/form/NumberTile';

const NUMBER_FIELDS = [
  { name: 'laps', label: 'Laps', isInteger: true },
  { name: 'bestLapMs', label: 'Best lap', isInteger: false },
  { name: 'maxRpm', label: 'Max RPM', isInteger: true },
] as const;

export function RunTextFields({ getText, getError, setText }: RunTexts): ReactNode {
  // The first digits of a number are out of range, so a field shows its error only after it loses focus.
  const [typingName, setTypingName] = useState<RunTextName | null>(null);
  const getVisibleError = (name: RunTextName): string | undefined => (name === typingName ? undefined : getError(name));

  return (
    <>
      <Row align="stretch">
        {NUMBER_FIELDS.map(({ name, ...tileProps }) => (
          <NumberTile
            key={name}
            {...tileProps}
            size="small"
            text={getText(name)}
            hasError={getVisibleError(name) !== undefined}
            onBlur={() => setTypingName(null)}
            onChangeText={(text) => {
              setTypingName(name);
              setText(name, text);
            }}
          />
        ))}
      </Row>
      {NUMBER_FIELDS.map(({ name }) => (
        <FieldError key={name} message={getVisibleError(name)} />
      ))}
      <NotesCard
        label="Notes"
        placeholder="How it felt, tyres, gearing"
        text={getText('notes')}
        error={getError('notes')}
        onChangeText={(text) => setText('notes', text)}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';

import type { NumberField } from '../../domain/numberField';
import { toggleSign } from '../../domain/numberParser';
import { Row } from '../Flex';
import type { IconName } from '../Icon';
import { SPACING } from '../theme';
import { FieldError } from './FieldError';
import { NumberTile } from './NumberTile';
import { SignButton } from './SignButton';

interface TileDefinition<Name> {
  name: Name;
  field: NumberField;
  icon?: IconName;
}

function FormTile({ name, field, icon, onEdit }: TileDefinition<string> & { onEdit: () => void }): ReactNode {
  const controller = useController<Record<string, string>>({ name });
  const { ref, value, onChange, onBlur } = controller.field;

  function changeText(text: string): void {
    onChange(text);
    onEdit();
  }

  const signLabel = `Change the sign of the ${field.label.toLowerCase()}`;
  return (
    <NumberTile
      ref={ref}
      icon={icon}
      label={field.label}
      unit={field.unit.symbol}
      isInteger={field.isInteger}
      hasError={controller.fieldState.invalid}
      text={value}
      onBlur={onBlur}
      onChangeText={changeText}
      accessory={field.range.min < 0 && <SignButton label={signLabel} onPress={() => changeText(toggleSign(value))} />}
    />
  );
}

interface FormTileRowProps<Name> {
  tiles: readonly TileDefinition<Name>[];
  onEdit?: (name: Name) => void;
}

/** Number tiles of the surrounding form, side by side, with their errors at full width below them. */
export function FormTileRow<Name extends string>({ tiles, onEdit }: FormTileRowProps<Name>): ReactNode {
  const { errors } = useFormState<Record<string, string>>();
  return (
    <>
      <Row gap={SPACING.gap} align="stretch">
        {tiles.map((tile) => (
          <FormTile key={tile.name} {...tile} onEdit={() => onEdit?.(tile.name)} />
        ))}
      </Row>
      {tiles.map(({ name }) => (
        <FieldError key={name} message={errors[name as string]?.message} />
      ))}
    </>
  );
}

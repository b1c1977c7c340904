import type { ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';

import type { NumberField } from '../../domain/numberField';
import { Row } from '../Flex';
import type { IconName } from '../Icon';
import { SPACING } from '../theme';
import { FieldError } from './FieldError';
import { NumberTile } from './NumberTile';

interface FormTileRowProps<Name> {
  tiles: readonly { name: Name; field: NumberField; icon?: IconName }[];
  onEdit?: (name: Name) => void;
}

/** Number tiles of the surrounding form, side by side, with their errors at full width below them. */
export function FormTileRow<Name extends string>({ tiles, onEdit }: FormTileRowProps<Name>): ReactNode {
  const { errors } = useFormState<Record<string, string>>();
  return (
    <>
      <Row gap={SPACING.gap} align="stretch">
        {tiles.map(({ name, field, icon }) => (
          <Controller<Record<string, string>>
            key={name}
            name={name}
            render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
              <NumberTile
                ref={ref}
                icon={icon}
                label={field.label}
                unit={field.unit.symbol}
                isInteger={field.isInteger}
                isSigned={field.range.min < 0}
                hasError={fieldState.invalid}
                text={value}
                onBlur={onBlur}
                onChangeText={(text) => {
                  onChange(text);
                  onEdit?.(name);
                }}
              />
            )}
          />
        ))}
      </Row>
      {tiles.map(({ name }) => (
        <FieldError key={name} message={errors[name as string]?.message} />
      ))}
    </>
  );
}

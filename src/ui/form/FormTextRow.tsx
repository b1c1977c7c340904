import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Row } from '../Flex';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextRowProps extends Pick<TextFieldProps, 'placeholder' | 'keyboardType' | 'autoCapitalize'> {
  name: string;
  label: string;
  unit?: string;
}

/** A `ListCard` row that edits the field `name` of the surrounding form. */
export function FormTextRow({ name, label, unit, ...fieldProps }: FormTextRowProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <View style={{ paddingTop: 4, paddingBottom: fieldState.invalid ? 12 : 4 }}>
      <Row gap={6}>
        <Text>{label}</Text>
        <TextField
          ref={ref}
          accessibilityLabel={label}
          align="right"
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          {...fieldProps}
        />
        {unit !== undefined && value !== '' && <Text color="textMuted">{unit}</Text>}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

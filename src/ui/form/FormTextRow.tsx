import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Row } from '../Flex';
import { Icon } from '../Icon';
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
  const { setFocus } = useFormContext();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => setFocus(name)}
      style={{ paddingTop: 4, paddingBottom: fieldState.invalid ? 12 : 4 }}
    >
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
        <View style={{ marginLeft: 8, marginRight: 2 }}>
          <Icon name="edit" size={16} color="textMuted" />
        </View>
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Pressable>
  );
}

import type { ReactNode } from 'react';

import { Card } from '../Card';
import { Row } from '../Flex';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

interface NotesCardProps {
  label: string;
  placeholder: string;
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** A multi-line input that grows with its text, so that the screen scrolls and keeps the caret above the keyboard. */
export function NotesCard({ label, placeholder, text, error, onChangeText }: NotesCardProps): ReactNode {
  return (
    <Card gap={2}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row>
        <TextField
          accessibilityLabel={label}
          placeholder={placeholder}
          value={text}
          onChangeText={onChangeText}
          multiline
          autoCorrect
          scrollEnabled={false}
          returnKeyType="default"
        />
      </Row>
      <FieldError message={error} />
    </Card>
  );
}

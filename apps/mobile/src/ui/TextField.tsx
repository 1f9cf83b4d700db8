import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from './Input';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondaryLabel" color="high">
      {message}
    </Text>
  );
}

interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
  unit?: string;
}

export function TextField({ label, hint, error, unit, ...props }: TextFieldProps): ReactElement {
  return (
    <View style={layout.column}>
      <Text variant="label">{label}</Text>
      <Input
        label={label}
        accessibilityHint={unit}
        isInvalid={Boolean(error)}
        trailing={unit ? <Text variant="secondary">{unit}</Text> : null}
        {...props}
      />
      <FieldError message={error} />
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

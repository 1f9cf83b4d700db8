import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';
import { TOUCH_TARGET } from './tokens';

interface StepButtonProps {
  direction: 'increase' | 'decrease';
  /** The label of the value that the button changes. */
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

export function StepButton({ direction, label, ...props }: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={direction === 'increase' ? 'plus' : 'minus'}
      isIconOnly
      label={t(`common.${direction}`, { label })}
      {...props}
    />
  );
}

interface StepperProps {
  label: string;
  hint?: string;
  /** Null is unrecorded. From null, decreasing records `min`. */
  value: number | null;
  min?: number;
  max: number;
  onChange(value: number): void;
  /** If set, decreasing from `min` calls this to return to unrecorded. */
  onClear?(): void;
}

export function Stepper({
  label,
  hint,
  value,
  min = 0,
  max,
  onChange,
  onClear,
}: StepperProps): ReactElement {
  const valueText = value ?? '–';

  function decreaseValue(): void {
    if (value === min) onClear?.();
    else onChange(value === null ? min : value - 1);
  }

  return (
    <View style={layout.wrappingRow}>
      <View style={layout.rowText}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <View style={styles.controls}>
        <StepButton
          direction="decrease"
          label={label}
          isDisabled={value === min && !onClear}
          onPress={decreaseValue}
        />
        <Text
          variant="heading"
          isCentered
          aria-label={`${label}: ${valueText}`}
          accessibilityLiveRegion="polite"
          style={styles.value}
        >
          {valueText}
        </Text>
        <StepButton
          direction="increase"
          label={label}
          isDisabled={value === max}
          onPress={() => onChange((value ?? min) + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: TOUCH_TARGET.minimum, fontVariant: ['tabular-nums'] },
});

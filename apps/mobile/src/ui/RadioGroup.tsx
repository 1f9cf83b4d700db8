import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { layout } from './layout';
import { Text } from './Text';

interface RadioGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Value[];
  value: Value | null;
  getOptionLabel(option: Value): string;
  onChange(option: Value): void;
}

export function RadioGroup<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  value,
  getOptionLabel,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View style={layout.column}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1 } });

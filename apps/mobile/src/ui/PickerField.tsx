import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueText: string;
  icon: IconName;
  /** Renders the platform's date or time picker while the field is open. */
  renderPicker(closePicker: () => void): ReactElement;
}

export function PickerField({
  label,
  valueText,
  icon,
  renderPicker,
}: PickerFieldProps): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={layout.column}>
      <Text variant="label">{label}</Text>
      <Touchable
        label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        style={[
          layout.row,
          styles.field,
          { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        ]}
      >
        <Icon name={icon} color="primary" />
        <Text style={layout.fill}>{valueText}</Text>
        <Icon name="chevronDown" size={20} />
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET.button,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

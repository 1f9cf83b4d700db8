import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './tokens';

interface TouchableProps extends PressableProps {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, the minimum target size and press feedback. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET.minimum, minHeight: TOUCH_TARGET.minimum },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

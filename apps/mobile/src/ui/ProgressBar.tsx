import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** A value above 1 fills the bar. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACING.sm, borderRadius: RADIUS.round } });

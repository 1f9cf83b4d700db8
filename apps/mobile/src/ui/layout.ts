import { StyleSheet } from 'react-native';
import { SPACING } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  /** A row whose items move to the next line at large text sizes. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  /** The text of a `wrappingRow`: it takes the free width and keeps a readable minimum. */
  rowText: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});

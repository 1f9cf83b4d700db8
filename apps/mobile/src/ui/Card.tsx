import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** A card of full-width rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  list: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth },
});

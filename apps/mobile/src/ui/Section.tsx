import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from './Text';
import { SPACING } from './tokens';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.sm } });

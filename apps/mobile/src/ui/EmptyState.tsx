import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Heading, Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty, error or offline state. `children` are its actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryTint }]}>
        <Icon name={icon} color="primary" size={40} />
      </View>
      <Heading isCentered>{title}</Heading>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { alignSelf: 'center', padding: SPACING.xl, borderRadius: RADIUS.round },
});

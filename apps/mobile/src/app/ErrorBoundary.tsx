import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { useColors } from '../ui/theme';
import { SPACING } from '../ui/tokens';

function CrashMessage({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaView style={[layout.fill, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="circleAlert"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Retrying remounts `children`, which resets navigation. The stores belong to `App` and are kept. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.lg } });

import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 8000;

interface Toast {
  message: string;
  /** An error stays until the user dismisses it. */
  isError?: boolean;
  onUndo?(): void;
}

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider');
});

export function useShowToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null || toast.isError) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Shows the current toast. It takes up layout space, so it never covers a control. */
export function ToastOutlet(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const toast = use(ToastContext);
  const setToast = use(SetToastContext);
  const isFocused = useIsFocused();
  if (toast === null || !isFocused) return null;

  const actionLabel = t(toast.onUndo ? 'common.undo' : 'common.ok');
  const foreground = toast.isError ? 'onHigh' : 'primaryTint';
  return (
    <View
      style={[
        layout.wrappingRow,
        styles.toast,
        { backgroundColor: toast.isError ? colors.high : colors.text },
      ]}
    >
      <Text role="alert" variant="secondary" color={foreground} style={layout.rowText}>
        {toast.message}
      </Text>
      <Touchable
        label={actionLabel}
        onPress={() => {
          setToast(null);
          toast.onUndo?.();
        }}
        style={styles.action}
      >
        <Text variant="label" color={foreground}>
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  action: { alignItems: 'center', justifyContent: 'center' },
});

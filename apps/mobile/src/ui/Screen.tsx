import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderShownContext } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import {
  use,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { Heading } from './Text';
import { useColors } from './theme';
import { ToastOutlet } from './Toast';
import { SPACING } from './tokens';
import { useKeyboardTop } from './useKeyboardTop';

interface ScreenProps extends PropsWithChildren {
  /** Shown in the navigation bar, or above the content of a screen that has none. */
  title?: string;
  /** The primary action. It stays above the keyboard and inside the safe area. */
  footer?: ReactNode;
  /** Pass false when `children` contain their own list. */
  isScrollable?: boolean;
}

export function Screen({
  title = '',
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const keyboardTop = useKeyboardTop();
  const hasNavigationBar = use(HeaderShownContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  useLayoutEffect(() => {
    if (hasNavigationBar) navigation.setOptions({ title });
  }, [hasNavigationBar, navigation, title]);

  const content = (
    <>
      {!hasNavigationBar && title !== '' && <Heading variant="title">{title}</Heading>}
      {children}
    </>
  );
  // A screen below a navigation bar ends at the bottom of the window, in a sheet too. Any other
  // screen starts at the top of the window.
  const screenBottom = hasNavigationBar ? windowHeight : screenHeight;
  // With "Prefer Cross-Fade Transitions", iOS can report a keyboardTop of 0, which is invalid.
  const keyboardOverlap = keyboardTop ? screenBottom - keyboardTop : 0;
  const safeAreaStyle = {
    paddingTop: hasNavigationBar ? 0 : insets.top,
    paddingBottom: Math.max(keyboardOverlap, hasTabBar ? 0 : insets.bottom),
  };

  return (
    <View
      testID="screen"
      style={[layout.fill, safeAreaStyle, { backgroundColor: colors.background }]}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrollContent]}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.content, layout.fill]}>{content}</View>
      )}
      <ToastOutlet />
      {footer && <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

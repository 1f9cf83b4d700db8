import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface SwipeActionsProps extends PropsWithChildren {
  /** True from the start of the swipe. */
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onEdit(): void;
  onDelete(): void;
}

/** Reveals Edit and Delete behind a row that is swiped to the left. */
export function SwipeActions({
  isOpen,
  onOpenChange,
  onEdit,
  onDelete,
  children,
}: SwipeActionsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        <Touchable
          label={t('common.edit')}
          onPress={() => {
            swipeable.close();
            onEdit();
          }}
          style={[styles.action, { backgroundColor: colors.primary }]}
        >
          <Icon name="pencil" color="onPrimary" />
        </Touchable>
        <Touchable
          label={t('common.delete')}
          onPress={onDelete}
          style={[styles.action, { backgroundColor: colors.high }]}
        >
          <Icon name="trash" color="onHigh" />
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableWillClose={() => onOpenChange(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
});

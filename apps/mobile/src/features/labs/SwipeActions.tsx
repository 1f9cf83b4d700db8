import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface SwipeActionsProps extends PropsWithChildren {
  onEdit(): void;
  onDelete(): void;
}

/** Reveals Edit and Delete behind a row that is swiped to the left. */
export function SwipeActions({ onEdit, onDelete, children }: SwipeActionsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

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
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
});

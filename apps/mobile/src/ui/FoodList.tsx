import type { Food } from '@gout/catalog';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from './Card';
import { FoodRow } from './FoodRow';
import { layout } from './layout';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const ESTIMATED_ROW_HEIGHT = 81;

interface FoodListProps {
  /** A new array scrolls the list to its start. */
  foods: Food[];
  onPressFood(food: Food): void;
}

export function FoodList({ foods, onPressFood }: FoodListProps): ReactElement {
  const colors = useColors();
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    if (listRef.current?.getState().scroll)
      void listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [foods]);

  return (
    <LegendList
      ref={listRef}
      testID="foodList"
      data={foods}
      keyExtractor={(food) => food.id}
      renderItem={({ item }) => <FoodRow food={item} onPress={onPressFood} />}
      ItemSeparatorComponent={Divider}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={[layout.fill, styles.list, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
});

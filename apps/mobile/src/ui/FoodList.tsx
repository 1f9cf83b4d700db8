import { findMatchingAlias, type Food } from '@gout/catalog';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../i18n/LocaleProvider';
import { Divider } from './Card';
import { FoodRow } from './FoodRow';
import { layout } from './layout';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const ESTIMATED_ROW_HEIGHT = 81;

interface FoodListProps {
  /** A new array scrolls the list to its start. */
  foods: Food[];
  /** A row that matches `query` only by an alias shows that alias. */
  query?: string;
  onPressFood(food: Food): void;
}

export function FoodList({ foods, query = '', onPressFood }: FoodListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    if (listRef.current?.getState().scroll) {
      void listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [foods]);

  function renderRow(food: Food): ReactElement {
    const alias = findMatchingAlias(food, query, language);
    return (
      <FoodRow food={food} note={alias && t('check.aliasMatch', { alias })} onPress={onPressFood} />
    );
  }

  return (
    <LegendList
      ref={listRef}
      testID="foodList"
      data={foods}
      keyExtractor={(food) => food.id}
      renderItem={({ item }) => renderRow(item)}
      extraData={`${language}/${query}`}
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

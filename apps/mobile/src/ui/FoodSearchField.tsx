import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Icon } from './Icon';
import { Input } from './Input';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

interface FoodSearchFieldProps {
  autoFocus?: boolean;
  onChangeQuery(query: string): void;
}

/** Uncontrolled: writing `value` back would interrupt Pinyin and Zhuyin composition. */
export function FoodSearchField({ autoFocus, onChangeQuery }: FoodSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function changeQuery(query: string): void {
    setHasText(query !== '');
    onChangeQuery(query);
  }

  function clearQuery(): void {
    inputRef.current?.clear();
    changeQuery('');
  }

  return (
    <Input
      ref={inputRef}
      role="searchbox"
      label={t('check.searchLabel')}
      placeholder={t('check.searchPlaceholder')}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={changeQuery}
      leading={<Icon name="search" size={22} />}
      trailing={
        hasText && (
          <Touchable label={t('check.clearSearch')} onPress={clearQuery} style={styles.clearButton}>
            <Icon name="x" size={22} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.md },
});

import type { ProductId } from '@gout/protocol';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoreProduct } from '../../services/billing';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

export function formatPlanPrice(t: TFunction, { productId, displayPrice }: StoreProduct): string {
  return t(`paywall.prices.${productId}`, { price: displayPrice });
}

interface PlanPickerProps {
  products: StoreProduct[];
  selectedId: ProductId;
  onSelect(productId: ProductId): void;
}

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const selectedColors = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  const defaultColors = { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <View role="radiogroup" aria-label={t('paywall.plan')} style={layout.column}>
      {products.map((product) => {
        const { productId } = product;
        const isSelected = productId === selectedId;
        return (
          <View key={productId} style={[styles.plan, isSelected ? selectedColors : defaultColors]}>
            <ListRow
              role="radio"
              aria-checked={isSelected}
              title={t(`paywall.plans.${productId}`)}
              subtitle={formatPlanPrice(t, product)}
              accessory={isSelected && <Icon name="circleCheck" color="primary" />}
              onPress={() => onSelect(productId)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ plan: { borderWidth: 1, borderRadius: RADIUS.control } });

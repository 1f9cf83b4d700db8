import type { Verdict } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING, type ColorName } from './tokens';

type BadgeTone = Verdict | 'neutral' | 'primary';

// The verdict colours have similar brightness, so each also has its own shape.
const TONES: Record<BadgeTone, { icon?: IconName; foreground: ColorName; background: ColorName }> =
  {
    safe: { icon: 'circleCheck', foreground: 'safe', background: 'safeTint' },
    moderate: { icon: 'triangleAlert', foreground: 'moderate', background: 'moderateTint' },
    high: { icon: 'octagonAlert', foreground: 'onHigh', background: 'high' },
    neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
    primary: { foreground: 'primary', background: 'primaryTint' },
  };

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  isLarge?: boolean;
}

export function Badge({ label, tone = 'neutral', isLarge = false }: BadgeProps): ReactElement {
  const colors = useColors();
  const { icon, foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={isLarge ? 26 : 18} />}
      <Text
        variant={isLarge ? 'heading' : 'secondaryLabel'}
        color={foreground}
        style={layout.shrink}
      >
        {label}
      </Text>
    </View>
  );
}

export function VerdictChip({
  verdict,
  isLarge,
}: {
  verdict: Verdict;
  isLarge?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`food.verdicts.${verdict}`)} tone={verdict} isLarge={isLarge} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: RADIUS.control,
  },
  large: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});

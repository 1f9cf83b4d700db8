import type { EvidenceSource } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING, type ColorName } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  neutral: { icon: 'info', foreground: 'textSecondary', background: 'surfaceMuted' },
  positive: { icon: 'circleCheck', foreground: 'safe', background: 'safeTint' },
  warning: { icon: 'triangleAlert', foreground: 'moderate', background: 'moderateTint' },
  error: { icon: 'circleAlert', foreground: 'high', background: 'surfaceMuted' },
} satisfies Record<string, { icon: IconName; foreground: ColorName; background: ColorName }>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Required for a health statement. */
  source?: EvidenceSource;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  source,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { foreground, background, icon: toneIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? toneIcon} color={foreground} />
      <View style={layout.fill}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color="text">
          {message}
        </Text>
        {source && (
          <Text variant="secondary">{t('common.source', { citation: source.citation })}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});

import type { Product } from '@gout/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface PackageVerdictProps extends Pick<Product, 'name' | 'verdict' | 'flags'> {
  /** Shown if `verdict` is null. */
  noVerdictReason: 'unknownMainIngredient' | 'missingHeading';
}

export function PackageVerdict({
  name,
  verdict,
  flags,
  noVerdictReason,
}: PackageVerdictProps): ReactElement {
  const { t } = useTranslation();
  const verdictLabel = t(verdict ? `food.verdicts.${verdict}` : 'scan.package.noVerdict');
  useAnnouncement(`${name}, ${verdictLabel}`);
  return (
    <>
      <Heading>{name}</Heading>
      <Card>
        <Badge label={verdictLabel} tone={verdict ?? 'neutral'} isLarge />
        <Text>{t(`scan.package.${verdict ? 'estimated' : noVerdictReason}`)}</Text>
        {flags.length > 0 && (
          <View style={layout.wrappingRow}>
            <Text variant="secondary">{t('scan.package.contains')}</Text>
            {flags.map((flag) => (
              <Badge key={flag} label={t(`scan.flags.${flag}`)} />
            ))}
          </View>
        )}
      </Card>
    </>
  );
}

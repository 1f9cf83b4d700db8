import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/icons';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { ScanFailure } from './scanOutcome';
import { SearchButton } from './SearchButton';

const FAILURE_ICONS: Partial<Record<ScanFailure, IconName>> = {
  noMatch: 'searchX',
  noText: 'fileText',
  unknownBarcode: 'scanBarcode',
  offline: 'wifiOff',
  timeout: 'history',
  scanLimitReached: 'calendar',
  unreadablePhoto: 'image',
};

interface FailureResultProps {
  failure: ScanFailure;
  onScanIngredients(): void;
}

export function FailureResult({ failure, onScanIngredients }: FailureResultProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`scan.failures.${failure}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure] ?? 'circleAlert'}
      title={title}
      message={t(`scan.failures.${failure}.message`)}
    >
      {failure === 'unknownBarcode' ? (
        <Button icon="camera" label={t('scan.scanIngredients')} onPress={onScanIngredients} />
      ) : (
        <SearchButton variant="primary" />
      )}
    </EmptyState>
  );
}

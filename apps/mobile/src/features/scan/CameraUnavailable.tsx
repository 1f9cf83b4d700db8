import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ModeSwitch } from './ModeSwitch';
import type { Scanner } from './useScanner';

interface CameraUnavailableProps extends PropsWithChildren {
  scanner: Scanner;
  title: string;
  message: string;
}

/** Offers the photo library in place of the live view. `children` is the primary action. */
export function CameraUnavailable({
  scanner,
  title,
  message,
  children,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Screen title={t('scan.title')} footer={children}>
      <EmptyState icon="camera" title={title} message={message} />
      <ModeSwitch scanner={scanner} />
      <Button
        variant="secondary"
        icon="image"
        label={t('scan.choosePhoto')}
        isBusy={scanner.state.status === 'picking'}
        onPress={scanner.pickPhoto}
      />
      <Text variant="secondary" isCentered>
        {t('scan.privacy')}
      </Text>
    </Screen>
  );
}

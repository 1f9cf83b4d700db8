import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/**
 * Requests the notification permission on mount and explains a denial. Render it wherever a
 * reminder is shown, since one from sync or import has not caused a request on this device.
 */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { device, notifications } = useServices();
  const [isPermitted, setIsPermitted] = useState(true);

  useEffect(() => {
    function applyResult(result: Promise<boolean>): void {
      result.then(setIsPermitted, () => setIsPermitted(false));
    }
    applyResult(notifications.requestPermission(t('medications.notification.channel')));
    return device.addForegroundListener((isInForeground) => {
      if (isInForeground) applyResult(notifications.hasPermission());
    });
  }, [device, notifications, t]);

  if (isPermitted) return null;
  return (
    <>
      <Notice tone="warning" icon="bell" message={t('medications.reminder.denied')} />
      <Button
        variant="secondary"
        label={t('medications.reminder.openSettings')}
        onPress={() => device.openSystemSettings()}
      />
    </>
  );
}

import { listReminderTimes, type Medication } from '@gout/domain';
import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DailyReminder } from '../../services/notifications';
import { useServices } from '../../services/services';
import { useAppStores } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { useShowToast } from '../../ui/Toast';

/** The text is visible on the lock screen, so it contains no medication name. */
function createReminders(t: TFunction, medications: Medication[]): DailyReminder[] {
  return listReminderTimes(medications).map((time) => ({
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
    title: t('medications.notification.title'),
    body: t('medications.notification.body'),
  }));
}

/** Keeps the scheduled reminders equal to those of the diary. Mount it once. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { device, notifications } = useServices();
  const showToast = useShowToast();
  const medications = useDiaryView((view) => view.listMedications());
  const isDiaryOpen = useStore(
    useAppStores().diary.status,
    ({ loadState }) => loadState === 'loadingHistory' || loadState === 'loaded',
  );
  const queueRef = useRef(Promise.resolve());

  useEffect(() => {
    // A closed or unreadable diary lists no medications, which must not cancel the reminders.
    if (!isDiaryOpen) return undefined;

    async function replaceReminders(): Promise<void> {
      const channelName = t('medications.notification.channel');
      try {
        await notifications.replaceReminders(createReminders(t, medications), channelName);
      } catch (cause) {
        // PermissionNotice reports a missing permission.
        if (await notifications.hasPermission()) throw cause;
      }
    }

    // Concurrent replacements could interleave and leave duplicate reminders.
    function enqueueReplacement(): void {
      queueRef.current = queueRef.current
        .then(replaceReminders)
        .catch(() => showToast({ message: t('medications.reminder.failed'), isError: true }));
    }

    enqueueReplacement();
    // The permission and the time zone can change while the app is in the background.
    return device.addForegroundListener((isInForeground) => {
      if (isInForeground) enqueueReplacement();
    });
  }, [device, isDiaryOpen, medications, notifications, showToast, t]);
}

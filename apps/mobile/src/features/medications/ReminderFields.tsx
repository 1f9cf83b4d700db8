import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/services';
import { Card, ListCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { PickerField } from '../../ui/PickerField';
import { Text } from '../../ui/Text';
import { PermissionNotice } from './PermissionNotice';

const DEFAULT_REMINDER_TIME = '08:00';

interface ReminderFieldsProps {
  time: string | null;
  onChange(time: string | null): void;
}

export function ReminderFields({ time, onChange }: ReminderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { TimePicker } = useServices().dialogs;
  return (
    <ListCard>
      <SwitchRow
        icon="bell"
        title={t('medications.reminder.toggle')}
        value={time !== null}
        onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_REMINDER_TIME : null)}
      />
      {time !== null && (
        <Card>
          <PickerField
            label={t('medications.reminder.time')}
            icon="history"
            valueText={formatter.formatTime(time)}
            renderPicker={(closePicker) => (
              <TimePicker
                label={t('medications.reminder.time')}
                value={time}
                locale={formatter.locale}
                onChange={onChange}
                onClose={closePicker}
              />
            )}
          />
          <Text variant="secondary">{t('medications.reminder.privacy')}</Text>
          <PermissionNotice />
        </Card>
      )}
    </ListCard>
  );
}

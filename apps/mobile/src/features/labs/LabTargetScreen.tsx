import { convertFromMgDl, DEFAULT_TARGET_MG_DL, EVIDENCE_SOURCES } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useAppStores, useSetting } from '../../state/useAppStores';
import { useDiaryView } from '../../state/useDiary';
import { useDiscardPrompt } from '../../state/useDiscardPrompt';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { UrateFields } from './UrateFields';
import { useUrateInput } from './useUrateInput';

export function LabTargetScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { diary } = useAppStores();
  const unit = useSetting('labUnit');
  const storedTargetMgDl = useDiaryView((view) => view.getProfile().targetMgDl);
  const input = useUrateInput(convertFromMgDl(storedTargetMgDl, unit), unit);
  const closeScreen = useDiscardPrompt(
    input.isChanged,
    t('common.discardPrompt', { returnObjects: true }),
  );

  function saveTarget(targetMgDl: number): void {
    if (diary.setProfileFields({ targetMgDl })) closeScreen();
  }

  async function submitTarget(): Promise<void> {
    // The displayed target is rounded, so storing it again could change the stored one.
    if (!input.isChanged) return closeScreen();
    const value = await input.submitValue();
    if (value !== null) saveTarget(value.valueMgDl);
  }

  const defaultTarget = convertFromMgDl(DEFAULT_TARGET_MG_DL, input.unit);
  return (
    <Screen
      title={t('labs.target')}
      footer={<Button label={t('common.save')} onPress={submitTarget} />}
    >
      <UrateFields label={t('labs.personalTarget')} input={input} />
      <Notice
        message={t('labs.targetNote', {
          value: formatter.formatLabValue(defaultTarget, input.unit),
        })}
        source={EVIDENCE_SOURCES.urateTarget}
      />
      {storedTargetMgDl !== DEFAULT_TARGET_MG_DL && (
        <Button
          variant="plain"
          label={t('labs.resetTarget')}
          onPress={() => saveTarget(DEFAULT_TARGET_MG_DL)}
        />
      )}
    </Screen>
  );
}

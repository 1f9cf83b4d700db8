import { EVIDENCE_SOURCES } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

export function RashNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t('medications.rash')}
      source={EVIDENCE_SOURCES.allopurinolRash}
    />
  );
}

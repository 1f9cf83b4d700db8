import type { ScanMode } from '@gout/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../ui/RadioGroup';
import type { Scanner } from './useScanner';

const SCAN_MODES: ScanMode[] = ['plate', 'ingredients'];

export function ModeSwitch({ scanner }: { scanner: Scanner }): ReactElement {
  const { t } = useTranslation();
  return (
    <RadioGroup
      label={t('scan.modeLabel')}
      isLabelHidden
      options={SCAN_MODES}
      value={scanner.mode}
      getOptionLabel={(mode) => t(`scan.modes.${mode}`)}
      onChange={scanner.setMode}
    />
  );
}

import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@gout/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountError } from '../../i18n/formatAccountError';
import { useAppStores, useSetting } from '../../state/useAppStores';
import { Button } from '../../ui/Button';
import { FooterNotice } from '../../ui/FooterNotice';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { useAccountAction } from './useAccountAction';
import { useCompleteSignIn } from './useCompleteSignIn';

export function CodeForm({ email, onClose }: { email: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useAppStores();
  const language = useSetting('language');
  const showToast = useShowToast();
  const completeSignIn = useCompleteSignIn();
  const { isBusy, errorMessage, runAction } = useAccountAction();
  const [codeText, setCodeText] = useState('');
  const [codeError, setCodeError] = useState<string>();

  async function verifyCode(): Promise<AccountError | null> {
    const code = signInCodeSchema.safeParse(codeText).data;
    setCodeError(code ? undefined : t('account.invalidCode', { length: SIGN_IN_CODE_LENGTH }));
    if (code === undefined) return null;
    const result = await apiClient.verifyCode(email, code);
    if (!result.isOk) {
      if (result.error !== 'invalidCredentials') return result.error;
      setCodeError(t('account.wrongCode'));
      return null;
    }
    await completeSignIn(result.value, email);
    // The code is now used, even if the user declined to switch the diary.
    onClose();
    return null;
  }

  async function resendCode(): Promise<AccountError | null> {
    const result = await apiClient.requestCode(email, language);
    if (!result.isOk) return result.error;
    setCodeError(undefined);
    showToast({ message: t('account.codeResent') });
    return null;
  }

  const footer = (
    <>
      {errorMessage && <FooterNotice tone="error" message={errorMessage} />}
      <Button
        label={t('account.signIn')}
        isBusy={isBusy}
        onPress={() => void runAction(verifyCode)}
      />
    </>
  );
  return (
    <Screen title={t('account.title')} footer={footer}>
      <Heading>{t('account.checkEmail')}</Heading>
      <Text>{t('account.codeSent', { email })}</Text>
      <TextField
        label={t('account.code')}
        error={codeError}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={setCodeText}
        onSubmitEditing={() => void runAction(verifyCode)}
      />
      <Button
        variant="plain"
        label={t('account.resendCode')}
        isDisabled={isBusy}
        onPress={() => void runAction(resendCode)}
      />
      <Button
        variant="plain"
        label={t('account.changeEmail')}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Screen>
  );
}

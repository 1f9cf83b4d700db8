import { emailSchema } from '@gout/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import type { AccountError } from '../../i18n/formatAccountError';
import { useServices } from '../../services/services';
import { useAppStores, useSetting } from '../../state/useAppStores';
import { useOpenLegalPage } from '../../state/useOpenLegalPage';
import { Button } from '../../ui/Button';
import { FooterNotice } from '../../ui/FooterNotice';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { AppleSignInButton } from './AppleSignInButton';
import { ConsentField } from './ConsentField';
import { useAccountAction } from './useAccountAction';
import { useCompleteSignIn } from './useCompleteSignIn';

interface SignInFormProps {
  defaultEmail: string;
  onCodeSent(email: string): void;
}

export function SignInForm({ defaultEmail, onCodeSent }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const { appleSignIn } = useServices();
  const { apiClient, session } = useAppStores();
  const language = useSetting('language');
  const isExpired = useStore(session.state, ({ status }) => status === 'expired');
  const showToast = useShowToast();
  const openLegalPage = useOpenLegalPage(() => showToast({ message: t('paywall.linkFailed') }));
  const completeSignIn = useCompleteSignIn();
  const { isBusy, errorMessage, runAction } = useAccountAction();
  const [emailText, setEmailText] = useState(defaultEmail);
  const [hasConsent, setHasConsent] = useState(false);
  const [submittedMethod, setSubmittedMethod] = useState<'email' | 'apple' | null>(null);
  const email = emailSchema.safeParse(emailText).data;

  async function sendCode(): Promise<AccountError | null> {
    // The keyboard could cover a field's error.
    Keyboard.dismiss();
    setSubmittedMethod('email');
    if (!hasConsent || email === undefined) return null;
    const result = await apiClient.requestCode(email, language);
    if (!result.isOk) return result.error;
    onCodeSent(email);
    return null;
  }

  async function signInWithApple(): Promise<AccountError | null> {
    setSubmittedMethod('apple');
    if (!hasConsent) return null;
    const credential = await appleSignIn.requestCredential().catch(() => 'appleFailed' as const);
    if (credential === null || credential === 'appleFailed') return credential;
    const result = await apiClient.verifyAppleCredential(credential);
    if (!result.isOk) return result.error === 'invalidCredentials' ? 'appleFailed' : result.error;
    await completeSignIn(result.value, null);
    return null;
  }

  const footer = (
    <>
      {errorMessage && <FooterNotice tone="error" message={errorMessage} />}
      <Button
        label={t('account.sendCode')}
        isBusy={isBusy}
        onPress={() => void runAction(sendCode)}
      />
    </>
  );
  return (
    <Screen title={t('account.title')} footer={footer}>
      {isExpired ? (
        <Notice message={t('account.errors.sessionExpired')} />
      ) : (
        <Text>{t('account.intro')}</Text>
      )}
      <TextField
        label={t('account.email')}
        hint={t('account.emailHint')}
        error={submittedMethod === 'email' && !email ? t('account.invalidEmail') : undefined}
        defaultValue={defaultEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setEmailText}
      />
      <ConsentField
        hasConsent={hasConsent}
        isInvalid={submittedMethod !== null && !hasConsent}
        onChange={setHasConsent}
      />
      <AppleSignInButton onPress={() => void runAction(signInWithApple)} />
      <Button
        variant="plain"
        icon="externalLink"
        label={t('paywall.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '../../state/useAppStores';
import { AccountDetails } from './AccountDetails';
import { CodeForm } from './CodeForm';
import { SignInForm } from './SignInForm';

function SignInSteps({ previousEmail }: { previousEmail: string }): ReactElement {
  const [{ email, isCodeSent }, setStep] = useState({ email: previousEmail, isCodeSent: false });
  if (isCodeSent) {
    return <CodeForm email={email} onClose={() => setStep({ email, isCodeSent: false })} />;
  }
  return (
    <SignInForm
      defaultEmail={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}

export function AccountScreen(): ReactElement {
  const { status, email } = useStore(useAppStores().session.state);
  if (status === 'signedIn') return <AccountDetails email={email} />;
  return <SignInSteps previousEmail={email ?? ''} />;
}

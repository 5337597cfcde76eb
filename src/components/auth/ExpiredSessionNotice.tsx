import { useState } from 'react';

import { ModalSheet, Notice } from '@/components/ui';
import { useUser } from '@/hooks/useSession';

import { PlatformSignInButtons } from './PlatformSignInButtons';
import { ResetPasswordForm } from './ResetPasswordForm';
import { SignInForm } from './SignInForm';

/** Renews the session in place, so open drafts and unsynced projects stay as they are. */
export function ExpiredSessionNotice() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        title="Your sign-in has expired"
        message="Your work is safe on this device, and will sync once you sign in again."
        action={{ label: 'Sign in again', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <ModalSheet title="Sign in again" onClose={() => setIsSheetOpen(false)}>
          <RenewalForm />
        </ModalSheet>
      )}
    </>
  );
}

function RenewalForm() {
  const { email, signInMethod } = useUser();
  const [isResetting, setIsResetting] = useState(false);
  if (signInMethod !== 'password') {
    return (
      <>
        <Notice message={`Choose the account for ${email}.`} />
        <PlatformSignInButtons providers={[signInMethod]} />
      </>
    );
  }
  if (isResetting) return <ResetPasswordForm initialEmail={email} isEmailFixed />;
  return <SignInForm fixedEmail={email} onForgotPassword={() => setIsResetting(true)} />;
}

import * as z from 'zod';

import { PasswordField } from '@/components/form';
import { Button, ModalSheet, Notice, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession, useUser } from '@/hooks/useSession';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useServices } from '@/stores/StoresProvider';
import { IDENTITY_PROVIDER_NAMES, passwordSchema, type IdentityProvider } from '@core/accounts';

const confirmationSchema = z.object({ password: passwordSchema });
const CONFIRM_LABEL = 'Delete my account';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { email, signInMethod } = useUser();
  return (
    <ModalSheet title="Delete your account?" subtitle={email} onClose={onClose}>
      <Text color="textSecondary">
        All your projects and photos will be deleted for good. Export the ones you want to keep
        before you go on.
      </Text>
      {signInMethod === 'password' ? (
        <PasswordConfirmation />
      ) : (
        <PlatformConfirmation provider={signInMethod} />
      )}
      <Button label="Keep my account" variant="neutral" onPress={onClose} />
    </ModalSheet>
  );
}

function PasswordConfirmation() {
  const deleteAccount = useSession((session) => session.deleteAccount);
  const form = useValidatedForm(confirmationSchema, { password: '' }, deleteAccount);
  return (
    <>
      <PasswordField control={form.control} name="password" enterKeyHint="done" />
      {form.error && <Notice tone="danger" message={form.error} />}
      <Button
        label={CONFIRM_LABEL}
        variant="danger"
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

function PlatformConfirmation({ provider }: { provider: IdentityProvider }) {
  const { platformSignIn } = useServices();
  const deleteAccount = useSession((session) => session.deleteAccount);
  const deletion = useAsyncAction(async () => {
    const credential = await platformSignIn.requestCredential(provider);
    if (credential) await deleteAccount({ platform: credential });
  });
  return (
    <>
      <Notice
        message={`${IDENTITY_PROVIDER_NAMES[provider]} will ask you to confirm that it's you.`}
      />
      {deletion.error && <Notice tone="danger" message={deletion.error} />}
      <Button
        label={CONFIRM_LABEL}
        variant="danger"
        busy={deletion.isRunning}
        onPress={deletion.run}
      />
    </>
  );
}

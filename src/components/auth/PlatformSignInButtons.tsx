import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/stores/StoresProvider';
import type { IdentityProvider } from '@core/accounts';
import { colors } from '@core/theme';

import { ProviderButton } from './ProviderButton';

export function PlatformSignInButtons({ providers }: { providers: readonly IdentityProvider[] }) {
  const { platformSignIn } = useServices();
  const signInWithPlatform = useSession((session) => session.signInWithPlatform);
  const signIn = useAsyncAction(async (provider: IdentityProvider) => {
    const credential = await platformSignIn.requestCredential(provider);
    if (credential) await signInWithPlatform(credential);
  });
  return (
    <>
      {signIn.error && <Notice tone="danger" message={signIn.error} />}
      {providers.map((provider) => (
        <ProviderButton key={provider} provider={provider} onPress={() => signIn.run(provider)} />
      ))}
      {signIn.isRunning && <ActivityIndicator aria-label="Signing in" color={colors.accent} />}
    </>
  );
}

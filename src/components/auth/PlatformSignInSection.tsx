import { useQuery } from '@tanstack/react-query';
import intersection from 'lodash/intersection';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useServices } from '@/stores/StoresProvider';
import type { IdentityProvider } from '@core/accounts';
import { colors, spacing } from '@core/theme';

import { PlatformSignInButtons } from './PlatformSignInButtons';

const RETRY_INTERVAL_MS = 5000;

/** The providers that both this build and the server have configured. */
function useAvailableProviders(): IdentityProvider[] {
  const { api, platformSignIn } = useServices();
  const { data } = useQuery({
    queryKey: ['signInProviders'],
    queryFn: () => api.request((client) => client.GET('/auth/providers')),
    enabled: platformSignIn.providers.length > 0,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  });
  return intersection(platformSignIn.providers, data?.providers);
}

/** The alternatives to a password, under the Sign in and Sign up forms. */
export function PlatformSignInSection() {
  const providers = useAvailableProviders();
  if (providers.length === 0) return null;
  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="caption" color="textMuted">
          or
        </Text>
        <View style={styles.line} />
      </View>
      <PlatformSignInButtons providers={providers} />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
});

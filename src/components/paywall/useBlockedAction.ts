import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useAccess, useIsPro } from '@/hooks/useAccess';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToast } from '@/hooks/useToast';
import { isFirstSyncRunning } from '@/services/sync/syncEngine';
import { useAccountStores, useServices } from '@/stores/StoresProvider';

/** Closes the Paywall and runs the blocked action once the maker has Pro, from any source. */
export function useBlockedAction() {
  const navigation = useRootNavigation();
  const { syncEngine } = useAccountStores();
  const { haptics } = useServices();
  const showToast = useToast();
  const { request, run } = useAccess((access) => access.blockedAction);
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const isCheckingEntitlement = useSyncExternalStore(syncEngine.subscribe, () =>
    isFirstSyncRunning(syncEngine.getState()),
  );

  // The cached entitlement lacks any later renewal, and any purchase on another device.
  useEffect(() => void syncEngine.requestSync(), [syncEngine]);

  useEffect(() => {
    if (!isPro || !isFocused) return;
    navigation.goBack();
    haptics.playFeedback('success');
    showToast('Kerfbench Pro is active.');
    run?.();
  }, [isPro, isFocused, navigation, haptics, showToast, run]);

  return { request, isCheckingEntitlement };
}

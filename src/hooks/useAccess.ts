import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { AccessState } from '@/stores/access/accessStore';
import { useAccountStores } from '@/stores/StoresProvider';
import { canAccess, hasFreeLimits, type AccessRequest } from '@core/access';
import type { PlanTemplate } from '@core/catalog';

import { useRootNavigation } from './useRootNavigation';

export function useAccess<Selection>(selector: (access: AccessState) => Selection): Selection {
  return useStore(useAccountStores().access, selector);
}

export function useIsPro(): boolean {
  return useAccess(({ status }) => !hasFreeLimits(status));
}

export function useCanAccess(request: AccessRequest): boolean {
  return useAccess((access) => canAccess(request, access));
}

/**
 * Returns `runWithAccess(request, action)`. If `request` is allowed, it runs `action` and returns
 * true. Otherwise it opens the Paywall, which runs `action` after a purchase, and returns false.
 * The caller must then close its `ModalSheet`, which would cover the Paywall.
 */
export function useAccessGate() {
  const { access } = useAccountStores();
  const navigation = useRootNavigation();
  return useCallback(
    (request: AccessRequest, action?: () => void): boolean => {
      if (canAccess(request, access.getState())) {
        action?.();
        return true;
      }
      access.setState({ blockedAction: { request, run: action } });
      Keyboard.dismiss();
      navigation.navigate('Paywall');
      return false;
    },
    [access, navigation],
  );
}

/** `useAccessGate` for an action that makes an item. A custom box has no `template` and is free. */
export function usePlanGate() {
  const runWithAccess = useAccessGate();
  return (template: PlanTemplate | undefined, action: () => void): void => {
    if (!template) return action();
    runWithAccess({ kind: 'usePlan', name: template.name, isFree: template.isFree }, action);
  };
}

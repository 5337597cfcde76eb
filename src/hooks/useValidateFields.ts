import { Keyboard } from 'react-native';

import { useCommitFields } from '@/components/ui';

import { useRootNavigation } from './useRootNavigation';
import { useToast } from './useToast';

/** Like `useCommitFields`, and reports an invalid field, which may be scrolled out of view. */
export function useValidateFields(): () => boolean {
  const commitFields = useCommitFields();
  const navigation = useRootNavigation();
  const showToast = useToast();
  return () => {
    const isValid = commitFields();
    // A typed value that exceeds the free allowance has opened the Paywall.
    if (!navigation.isFocused()) return false;
    if (isValid) Keyboard.dismiss();
    else showToast('Correct the value marked in red first.', 'danger');
    return isValid;
  };
}

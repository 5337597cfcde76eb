import { Keyboard } from 'react-native';

import { useCommitFields } from '@/components/ui';
import { useToast } from '@/hooks/useToast';

/** Like `useCommitFields`, and reports an invalid field, which may be scrolled out of view. */
export function useValidateFields(): () => boolean {
  const commitFields = useCommitFields();
  const showToast = useToast();
  return () => {
    const isValid = commitFields();
    if (isValid) Keyboard.dismiss();
    else showToast('Correct the value marked in red first.', 'danger');
    return isValid;
  };
}

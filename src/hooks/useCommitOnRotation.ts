import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { useCommitFields } from '@/components/ui';

import { useWindowLayout } from './useWindowLayout';

/** Commits typed text before a new window width remounts its field. */
export function useCommitOnRotation(): void {
  const commitFields = useCommitFields();
  const { width } = useWindowLayout();
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', (dimensions) => {
      if (dimensions.window.width !== width) commitFields();
    });
    return () => subscription.remove();
  }, [commitFields, width]);
}

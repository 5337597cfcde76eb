import type { Ref } from 'react';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';

interface ExportFooterProps {
  /** From `useAsyncAction`. */
  action: { run: () => void; isRunning: boolean; error: string | null };
  /** Receives the button, for `ExportRequest.anchorRef`. */
  anchorRef: Ref<View>;
}

/** An export sheet's button, under the error of its last attempt. */
export function ExportFooter({ action, anchorRef }: ExportFooterProps) {
  return (
    <>
      {action.error && <Notice tone="danger" message={action.error} />}
      <View ref={anchorRef} collapsable={false}>
        <Button
          label="Save and share"
          icon="share-outline"
          busy={action.isRunning}
          onPress={action.run}
        />
      </View>
    </>
  );
}

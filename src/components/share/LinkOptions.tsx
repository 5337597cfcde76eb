import { useState } from 'react';

import { ConfirmDialog, ListGroup, ListRow, ModalSheet } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/stores/StoresProvider';
import { getShareUrl, type ShareLink } from '@core/share';

import { QrCode } from './QrCode';
import { useShareLinkActions } from './useShareLinks';

interface LinkOptionsProps {
  link: ShareLink;
  /** Whether the link shows the project as it is on this device, and so can be handed out. */
  canShare: boolean;
  canRevoke: boolean;
}

export function LinkOptions({ link, canShare, canRevoke }: LinkOptionsProps) {
  const { api, linkSharing } = useServices();
  const { revokeLink } = useShareLinkActions();
  const showToast = useToast();
  const [dialog, setDialog] = useState<'qrCode' | 'revoke' | null>(null);
  const closeDialog = () => setDialog(null);
  const url = getShareUrl(api.baseUrl, link.token);

  function copyLink() {
    linkSharing.copyLink(url).then(
      () => showToast('Link copied'),
      () => showToast("Couldn't copy the link.", 'danger'),
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="copy-outline"
          title="Copy link"
          subtitle="Anyone who has it can see and answer."
          chevron={false}
          disabled={!canShare}
          onPress={copyLink}
        />
        <ListRow
          icon="qr-code-outline"
          title="Show QR code"
          subtitle="For a client who is with you."
          disabled={!canShare}
          onPress={() => setDialog('qrCode')}
        />
        <ListRow
          icon="unlink-outline"
          tone="danger"
          title="Revoke link"
          chevron={false}
          disabled={!canRevoke}
          onPress={() => setDialog('revoke')}
        />
      </ListGroup>
      {dialog === 'qrCode' && (
        <ModalSheet
          title="Scan to open"
          subtitle="Ask your client to point their phone's camera at it."
          onClose={closeDialog}
        >
          <QrCode url={url} />
        </ModalSheet>
      )}
      {dialog === 'revoke' && (
        <ConfirmDialog
          title="Revoke this link?"
          message="It stops working at once, for everyone who has it. A new link will need a new answer from your client."
          confirmLabel="Revoke"
          destructive
          onConfirm={() => revokeLink(link)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

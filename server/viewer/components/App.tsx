import { cloudOfflineOutline, unlinkOutline } from 'ionicons/icons';

import { useSharedDesign } from '../useSharedDesign';
import { DesignPage } from './DesignPage';
import { MessagePage } from './MessagePage';
import { ResponseSection } from './ResponseSection';

export function App({ token }: { token: string }) {
  const { state, loadDesign, sendResponse } = useSharedDesign(token);

  // index.html holds the loading state.
  if (state === 'loading') return null;
  if (state === 'unavailable') {
    return (
      <MessagePage
        icon={unlinkOutline}
        title="This design is no longer available"
        message="Ask the person who sent it to you for a new link."
      />
    );
  }
  if (state === 'unreachable') {
    return (
      <MessagePage
        icon={cloudOfflineOutline}
        title="Can't load the design"
        message="Check your connection and try again."
      >
        <button type="button" class="button primary" onClick={loadDesign}>
          Try again
        </button>
      </MessagePage>
    );
  }
  return (
    <DesignPage snapshot={state.shared.snapshot} unit={state.shared.unit}>
      <ResponseSection {...state} onSend={(answer) => sendResponse(state.shared, answer)} />
    </DesignPage>
  );
}

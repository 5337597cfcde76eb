import { useEffect, useState } from 'preact/hooks';

import type { ResponseRequest, SharedDesign } from '../../core/share';
import { fetchSharedDesign, postResponse } from './api';

export interface LoadedDesign {
  shared: SharedDesign;
  /** `changed` when `shared` replaced another design, and `sent` when this page answered it. */
  lastEvent: 'loaded' | 'changed' | 'sent';
}

type PageState = 'loading' | 'unreachable' | 'unavailable' | LoadedDesign;

function applyFetchResult(state: PageState, shared: SharedDesign | null): PageState {
  if (!shared) return 'unavailable';
  if (typeof state === 'string') return { shared, lastEvent: 'loaded' };
  if (shared.designHash !== state.shared.designHash) return { shared, lastEvent: 'changed' };
  // Keeping the snapshot's identity keeps the 3D view as the client left it.
  return { ...state, shared: { ...shared, snapshot: state.shared.snapshot } };
}

/** Loads the link's design, and again whenever the client returns to the page. */
export function useSharedDesign(token: string) {
  const [state, setState] = useState<PageState>('loading');

  async function refreshDesign(): Promise<void> {
    const shared = await fetchSharedDesign(token);
    setState((current) => applyFetchResult(current, shared));
  }

  /** A failure leaves a design that is already shown in place. */
  function loadDesign(): void {
    setState((current) => (current === 'unreachable' ? 'loading' : current));
    refreshDesign().catch(() => {
      setState((current) => (current === 'loading' ? 'unreachable' : current));
    });
  }

  /** Rejects if the server cannot be reached. After a refusal, `state` shows the reason. */
  async function sendResponse(
    shared: SharedDesign,
    answer: Omit<ResponseRequest, 'designHash'>,
  ): Promise<void> {
    const response = await postResponse(token, { ...answer, designHash: shared.designHash });
    if (response) setState({ shared: { ...shared, ...response }, lastEvent: 'sent' });
    else await refreshDesign();
  }

  useEffect(() => {
    function loadIfVisible() {
      if (!document.hidden) loadDesign();
    }
    loadDesign();
    document.addEventListener('visibilitychange', loadIfVisible);
    return () => document.removeEventListener('visibilitychange', loadIfVisible);
  }, [token]);

  return { state, loadDesign, sendResponse };
}

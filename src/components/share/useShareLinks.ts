import { queryOptions, useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import * as z from 'zod';
import { useStore } from 'zustand';

import type { AccountStores } from '@/stores/createAccountStores';
import type { PersistedValueDefinition } from '@/stores/persistedStore';
import { useAccountStores } from '@/stores/StoresProvider';
import { shareLinkSchema, type ShareLink } from '@core/share';

const POLL_INTERVAL_MS = 4000;
const QUERY_KEY = ['shareLinks'];

/** Screens read this copy of the server's list, so that a status also shows offline. */
const STORED_LINKS: PersistedValueDefinition<ShareLink[]> = {
  key: 'shareLinks',
  schema: z.array(shareLinkSchema),
  initialValue: [],
};

function createLinksQuery({ api, getPersistedStore }: AccountStores) {
  return queryOptions({
    queryKey: QUERY_KEY,
    async queryFn({ signal }) {
      const { links } = await api.request((client) => client.GET('/share'));
      const stored = getPersistedStore(STORED_LINKS).getState();
      await stored.waitUntilLoaded();
      const hasChanged = !isEqual(links, getPersistedStore(STORED_LINKS).getState().value);
      if (hasChanged && !signal.aborted) await stored.updateValue(() => links);
      return links;
    },
  });
}

/** The project's live link, or else its last revoked one, as last fetched. */
export function useShareLink(projectId: string): ShareLink | undefined {
  return useStore(useAccountStores().getPersistedStore(STORED_LINKS), ({ value }) =>
    value.find((link) => link.projectId === projectId),
  );
}

/** Fetches the links on mount and after each sync, without rendering its component again. */
export function useShareLinkRefresh(): void {
  const account = useAccountStores();
  useEffect(() => {
    const fetchLinks = () => void account.queryClient.prefetchQuery(createLinksQuery(account));
    fetchLinks();
    return account.projects.subscribe(({ sync }, previous) => {
      if (previous.sync.isRunning && !sync.isRunning && !sync.errorMessage) fetchLinks();
    });
  }, [account]);
}

/** Fetches the links every few seconds while `isEnabled`. */
export function useShareLinkPolling(isEnabled: boolean) {
  const query = createLinksQuery(useAccountStores());
  const { isLoading, errorUpdatedAt, dataUpdatedAt, refetch } = useQuery({
    ...query,
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
  // Unlike `isError`, this stays true during the next attempt, so that a notice does not flicker.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  return { isLoading: isLoading && !hasFailed, hasFailed, retry: () => void refetch() };
}

/** Each action rejects with a `UserFacingError`. */
export function useShareLinkActions() {
  const { api, getPersistedStore, preferences, projectActions, queryClient } = useAccountStores();

  async function storeLink(link: ShareLink): Promise<void> {
    // A list that was requested earlier would overwrite `link`.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await getPersistedStore(STORED_LINKS)
      .getState()
      .updateValue((links) => [link, ...links.filter(({ id }) => id !== link.id)]);
  }

  return {
    /** Pushes the saved project, then creates its link unless it has a live one. */
    async publishProject(projectId: string): Promise<void> {
      await projectActions.pushProject(projectId);
      const { unit, defaultUnit } = preferences.getState();
      const body = { projectId, unit: unit === defaultUnit ? undefined : unit };
      await storeLink(await api.request((client) => client.POST('/share', { body })));
    },

    async revokeLink(link: ShareLink): Promise<void> {
      const params = { path: { id: link.id } };
      await api.request((client) => client.DELETE('/share/{id}', { params }));
      await storeLink({ ...link, status: 'revoked', designHash: null });
    },
  };
}

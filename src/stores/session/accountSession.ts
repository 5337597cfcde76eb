import isEqual from 'lodash/isEqual';
import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { AccountApi } from '@/services/api/accountApi';
import type { ApiSchemas } from '@/services/api/api';
import { SIGN_IN_METHODS } from '@core/accounts';
import { UNITS } from '@core/types';

export type User = ApiSchemas['User'];

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  defaultUnit: z.enum(UNITS),
  signInMethod: z.enum(SIGN_IN_METHODS),
  createdAt: z.string(),
}) satisfies z.ZodType<User>;

export const storedSessionSchema = z.object({
  /** null after the server has rejected it, and after sign-out. */
  token: z.string().nullable(),
  user: userSchema,
  /** Whether the server has yet to receive `user.defaultUnit`. */
  isUserDirty: z.boolean(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** One user's token and profile. Each sign-in of another user gets a new one. */
export type AccountSession = StoreApi<StoredSession>;

/** Pushes a default unit that was set on this device, or else pulls the server's user. */
export async function syncUser(session: AccountSession, api: AccountApi): Promise<void> {
  const { user, isUserDirty } = session.getState();
  const body = { defaultUnit: user.defaultUnit };
  const serverUser = isUserDirty
    ? await api.request((client) => client.PATCH('/account', { body }))
    : await api.request((client) => client.GET('/account'));
  const wasEditedMeanwhile = session.getState().user !== user;
  if (wasEditedMeanwhile || (!isUserDirty && isEqual(serverUser, user))) return;
  session.setState({ user: serverUser, isUserDirty: false });
}

import { emailSchema, newPasswordSchema, RESET_CODE_LENGTH, resetCodeSchema } from '@core/accounts';

import { parseStandInIdToken } from './standInCredentials';
import {
  RequestRefusal,
  type Account,
  type Handlers,
  type Schemas,
  type ServerState,
} from './state';

type NewAccount = Pick<Account, 'password' | 'providerSubject'> &
  Pick<Schemas['User'], 'email' | 'signInMethod'> & { defaultUnit?: Schemas['Unit'] };

export function addAccount(state: ServerState, newAccount: NewAccount): Account {
  const { email, signInMethod, defaultUnit = 'mm', password, providerSubject } = newAccount;
  const createdAt = state.getNow().toISOString();
  const account: Account = {
    user: { id: state.createId(), email, defaultUnit, signInMethod, createdAt },
    password,
    providerSubject,
    changeSeq: 0,
    projects: new Map(),
    processedRevisionIds: new Set(),
    shareLinks: [],
    purchases: new Map(),
    usageEvents: new Map(),
  };
  state.accounts.set(email, account);
  return account;
}

export function startSession(state: ServerState, account: Account): Schemas['Session'] {
  const token = `token-${state.createId()}`;
  state.sessions.set(token, account);
  return { token, user: account.user };
}

export function createAccountHandlers(state: ServerState) {
  const { accounts, sessions, sentMail } = state;

  function endSessions(account: Account) {
    for (const [token, owner] of sessions) if (owner === account) sessions.delete(token);
  }

  function verifyIdentity({ provider, idToken }: Schemas['PlatformCredential']) {
    if (!state.providers.includes(provider)) throw new RequestRefusal('provider_not_configured');
    const identity = parseStandInIdToken(provider, idToken);
    return (
      identity && { email: identity.email, providerSubject: `${provider}:${identity.subject}` }
    );
  }

  return {
    signUp({ body }) {
      const email = emailSchema.parse(body.email);
      const password = newPasswordSchema.parse(body.password);
      if (accounts.has(email)) throw new RequestRefusal('email_taken');
      const account = addAccount(state, { ...body, email, password, signInMethod: 'password' });
      return startSession(state, account);
    },

    logIn({ body }) {
      const account = accounts.get(emailSchema.parse(body.email));
      if (!account || account.password !== body.password)
        throw new RequestRefusal('invalid_credentials');
      return startSession(state, account);
    },

    logOut({ token }) {
      if (!sessions.delete(token)) throw new RequestRefusal('unauthenticated');
    },

    listProviders: () => ({ providers: state.providers }),

    logInWithPlatform({ body }) {
      const identity = verifyIdentity(body);
      if (!identity) throw new RequestRefusal('invalid_id_token');
      const existing = [...accounts.values()].find(
        (account) => account.providerSubject === identity.providerSubject,
      );
      if (existing) return startSession(state, existing);
      if (accounts.has(identity.email)) throw new RequestRefusal('sign_in_method_mismatch');
      const account = addAccount(state, { ...body, ...identity, signInMethod: body.provider });
      return startSession(state, account);
    },

    requestPasswordReset({ body }) {
      const account = accounts.get(emailSchema.parse(body.email));
      if (!account?.password) return;
      account.resetCode = String(sentMail.length + 1).padStart(RESET_CODE_LENGTH, '7');
      sentMail.push({ to: account.user.email, code: account.resetCode });
    },

    confirmPasswordReset({ body }) {
      const account = accounts.get(emailSchema.parse(body.email));
      if (!account || account.resetCode !== resetCodeSchema.parse(body.code)) {
        throw new RequestRefusal('invalid_reset_code');
      }
      account.password = newPasswordSchema.parse(body.password);
      account.resetCode = undefined;
      endSessions(account);
      return startSession(state, account);
    },

    getAccount: ({ getAccount }) => getAccount().user,

    updateAccount({ getAccount, body }) {
      const { user } = getAccount();
      user.defaultUnit = body.defaultUnit;
      return user;
    },

    deleteAccount({ getAccount, body: { password, platform } }) {
      const account = getAccount();
      if (account.user.signInMethod === 'password') {
        if (password !== account.password) throw new RequestRefusal('wrong_password');
      } else if (
        !platform ||
        verifyIdentity(platform)?.providerSubject !== account.providerSubject
      ) {
        throw new RequestRefusal('wrong_identity');
      }
      endSessions(account);
      accounts.delete(account.user.email);
    },
  } satisfies Partial<Handlers>;
}

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient, describeError, signInWithPlatform, signUp } from '../support/apiClient';
import { createCredential, createEmail, PASSWORD } from '../support/fixtures';
import { START_TIME } from '../support/testServer';

export function describeAccountContract(server) {
  const guest = createClient(server);
  const logIn = (email, password = PASSWORD) => guest.post('/auth/login', { email, password });

  describe('sign-up and login', () => {
    it('returns a token and the new user', async () => {
      const email = createEmail();
      const response = await guest.post('/auth/signup', {
        email,
        password: PASSWORD,
        defaultUnit: 'in',
      });
      expect(response.status).toBe(201);
      expect(response.body).toEqual({
        token: expect.any(String),
        user: {
          id: expect.any(String),
          email,
          defaultUnit: 'in',
          signInMethod: 'password',
          createdAt: START_TIME,
        },
      });
    });

    it('returns 409 for an address that differs only in case', async () => {
      const email = (await signUp(server)).user.email.toUpperCase();
      const response = await guest.post('/auth/signup', { email, password: PASSWORD });
      expect(response).toMatchObject(describeError(409, 'email_taken'));
    });

    it("returns the form's message for a short password", async () => {
      const { body } = await guest.post('/auth/signup', {
        email: createEmail(),
        password: 'short',
      });
      expect(body).toEqual({ code: 'invalid_request', message: 'Use at least 8 characters.' });
    });

    it('logs in with a padded, upper-case address', async () => {
      const { user } = await signUp(server);
      expect(await logIn(` ${user.email.toUpperCase()} `)).toMatchObject({
        status: 200,
        body: { user },
      });
    });

    it('returns the same 401 for a wrong password and an unknown address', async () => {
      const response = await logIn((await signUp(server)).user.email, 'wrong password');
      expect(response).toMatchObject(describeError(401, 'invalid_credentials'));
      expect(await logIn(createEmail())).toEqual(response);
    });

    it('ends only the current session on logout', async () => {
      const phone = await signUp(server);
      const tablet = createClient(server, (await logIn(phone.user.email)).body.token);
      await phone.post('/auth/logout');
      expect((await phone.get('/account')).status).toBe(401);
      expect((await tablet.get('/account')).status).toBe(200);
    });
  });

  describe('platform sign-in', () => {
    it('lists the configured providers', async () => {
      expect((await guest.get('/auth/providers')).body).toEqual({ providers: ['apple', 'google'] });
    });

    it('creates an account that names its provider', async () => {
      const maker = await signInWithPlatform(server, createCredential({ provider: 'apple' }));
      expect((await maker.get('/account')).body.signInMethod).toBe('apple');
    });

    it('finds the account by subject after the address changes', async () => {
      const subject = randomUUID();
      const first = await signInWithPlatform(server, createCredential({ subject }));
      const second = await signInWithPlatform(server, createCredential({ subject }));
      expect(second.user.id).toBe(first.user.id);
    });

    it("returns 409 for a password account's address", async () => {
      const { email } = (await signUp(server)).user;
      const response = await guest.post('/auth/platform', createCredential({ email }));
      expect(response).toMatchObject(describeError(409, 'sign_in_method_mismatch'));
    });

    it('returns 401 for an invalid ID token', async () => {
      const response = await guest.post('/auth/platform', {
        provider: 'google',
        idToken: 'forged',
      });
      expect(response).toMatchObject(describeError(401, 'invalid_id_token'));
    });
  });

  describe('password reset', () => {
    async function startReset() {
      const maker = await signUp(server);
      const { email } = maker.user;
      await guest.post('/auth/password-reset', { email });
      const request = { email, code: await server.readResetCode(email), password: 'new password' };
      return { maker, request };
    }
    const confirmReset = (request) => guest.post('/auth/password-reset/confirm', request);

    it('replaces the password', async () => {
      const { request } = await startReset();
      await confirmReset(request);
      expect((await logIn(request.email, 'new password')).status).toBe(200);
      expect((await logIn(request.email, PASSWORD)).status).toBe(401);
    });

    it('replaces every session with a new one', async () => {
      const { maker, request } = await startReset();
      const { token } = (await confirmReset(request)).body;
      expect((await maker.get('/account')).status).toBe(401);
      expect((await createClient(server, token).get('/account')).status).toBe(200);
    });

    it('accepts a code once, even concurrently', async () => {
      const { request } = await startReset();
      const responses = await Promise.all([request, request, request].map(confirmReset));
      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    });

    it("refuses another account's code", async () => {
      const [own, other] = await Promise.all([startReset(), startReset()]);
      const response = await confirmReset({ ...other.request, code: own.request.code });
      expect(response).toMatchObject(describeError(400, 'invalid_reset_code'));
    });

    it('returns 204 for an unknown address', async () => {
      expect((await guest.post('/auth/password-reset', { email: createEmail() })).status).toBe(204);
    });
  });

  describe('account', () => {
    it('stores defaultUnit', async () => {
      const maker = await signUp(server);
      await maker.patch('/account', { defaultUnit: 'cm' });
      expect((await maker.get('/account')).body).toEqual({ ...maker.user, defaultUnit: 'cm' });
    });

    it('is deleted with its password', async () => {
      const maker = await signUp(server);
      expect((await maker.delete('/account', { password: PASSWORD })).status).toBe(204);
      expect((await maker.get('/account')).status).toBe(401);
      expect((await logIn(maker.user.email)).status).toBe(401);
    });

    it.each([{ password: 'wrong password' }, {}])('is not deleted with %j', async (request) => {
      const maker = await signUp(server);
      expect(await maker.delete('/account', request)).toMatchObject(
        describeError(403, 'wrong_password'),
      );
      expect((await maker.get('/account')).status).toBe(200);
    });

    it('is deleted with a fresh platform sign-in', async () => {
      const platform = createCredential();
      const maker = await signInWithPlatform(server, platform);
      expect((await maker.delete('/account', { platform })).status).toBe(204);
      expect((await maker.get('/account')).status).toBe(401);
    });

    it("is not deleted with another user's platform sign-in", async () => {
      const platform = createCredential();
      await signInWithPlatform(server, platform);
      const maker = await signInWithPlatform(server, createCredential());
      expect(await maker.delete('/account', { platform })).toMatchObject(
        describeError(403, 'wrong_identity'),
      );
    });
  });
}

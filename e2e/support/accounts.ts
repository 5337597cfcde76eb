import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';
import { createStandInReceipt } from '../../dev/memoryServer/standInCredentials';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export async function callApi(method, route, { token, body } = {}) {
  const response = await fetch(API_URL + route, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

/** Stores `content` on the server as a new project and returns its row. */
export function saveProject({ token }, content, savedAt = new Date()) {
  return callApi('PUT', `/projects/${randomUUID()}`, {
    token,
    body: {
      ...content,
      createdAt: savedAt,
      updatedAt: savedAt,
      version: 1,
      revisionId: randomUUID(),
      ancestorIds: [],
    },
  });
}

export function createCredentials() {
  return { email: `maker-${randomUUID().slice(0, 8)}@example.test`, password: randomUUID() };
}

/** Creates an account of its own for a test, on the real server. */
export async function createAccount({ isPro = true, defaultUnit = 'mm', projects = [] } = {}) {
  const credentials = createCredentials();
  const { token, user } = await callApi('POST', '/auth/signup', {
    body: { ...credentials, defaultUnit },
  });
  if (isPro) {
    const receipt = createStandInReceipt({
      purchaseId: randomUUID(),
      productId: 'pro_annual',
      expiresAt: new Date(Date.now() + YEAR_MS),
      inTrial: false,
    });
    await callApi('POST', '/entitlement', { token, body: { receipt } });
  }
  const projectRows = [];
  for (const content of projects) projectRows.push(await saveProject({ token }, content));
  return { ...credentials, token, user, projectRows };
}

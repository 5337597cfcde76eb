import { randomUUID } from 'node:crypto';

import { createEmail, createSaveRequest, JPEG, PASSWORD } from './fixtures';

/** The real server, or the in-memory one with its own `fetch`. */
interface Target {
  baseUrl: string;
  fetch?: typeof fetch;
}

export function createClient({ baseUrl, fetch = globalThis.fetch }: Target, token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const contentType = response.headers.get('Content-Type');
    return {
      status: response.status,
      contentType,
      body: contentType?.includes('json') ? await response.json() : await response.arrayBuffer(),
    };
  }

  const saveProject = (id, request) => sendRequest('PUT', `/projects/${id}`, request);
  const createProject = async (overrides = {}) =>
    (await saveProject(randomUUID(), createSaveRequest(null, overrides))).body;
  const pullProjects = async (since = 0) =>
    (await sendRequest('GET', `/projects?since=${since}`)).body;

  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body?) => sendRequest('DELETE', path, body),
    saveProject,
    pullProjects,
    deleteProject: (id, revision) => sendRequest('DELETE', `/projects/${id}`, revision),
    createProject,
    async shareProject(overrides = {}) {
      const project = await createProject(overrides);
      return {
        project,
        link: (await sendRequest('POST', '/share', { projectId: project.id })).body,
      };
    },
    listLinks: async () => (await sendRequest('GET', '/share')).body.links,
    getSharedDesign: ({ token }) => sendRequest('GET', `/share/${token}`),
    /** Approves, unless `overrides` has another `status`. */
    sendResponse: ({ token, designHash }, overrides = {}) =>
      sendRequest('POST', `/share/${token}/respond`, {
        status: 'approved',
        designHash,
        ...overrides,
      }),
    async listLiveNames() {
      const { projects } = await pullProjects();
      return projects.flatMap((row) => (row.deleted ? [] : row.name)).sort();
    },
    uploadPhoto(id, bytes: Buffer = JPEG) {
      const form = new FormData();
      form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      return sendRequest('POST', `/projects/${id}/photo`, form);
    },
  };
}

async function startSession(target: Target, path: string, request: object) {
  const { token, user } = (await createClient(target).post(path, request)).body;
  return { ...createClient(target, token), token, user };
}

/** A client for a new account whose password is `PASSWORD`. */
export function signUp(target: Target) {
  return startSession(target, '/auth/signup', { email: createEmail(), password: PASSWORD });
}

export function signInWithPlatform(target: Target, credential: object) {
  return startSession(target, '/auth/platform', credential);
}

/** For `toMatchObject`. */
export function describeError(status: number, code: string) {
  return { status, body: { code } };
}

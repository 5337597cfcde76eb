import { existsSync } from 'node:fs';
import path from 'node:path';

/** With PREVIEW_URL set, tests use the servers of a running `npm run dev` and start none. */
export const usesRunningServers = process.env.PREVIEW_URL !== undefined;

export const API_PORT = usesRunningServers ? (process.env.PORT ?? '3000') : '3100';
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8181';

export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((entry) => path.join(entry, name)),
    )
    .find(existsSync);
  if (!executablePath)
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

// JavaScript, so that a worker thread loads it without a TypeScript loader.
import { compareSync, hashSync } from 'bcryptjs';

/** @param {{ password: string, cost: number }} task */
export function hashPassword({ password, cost }) {
  return hashSync(password, cost);
}

/** @param {{ password: string, hash: string }} task */
export function comparePassword({ password, hash }) {
  return compareSync(password, hash);
}

import { pingDatabase } from '../db/health';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

export async function checkHealth({ pool }: Dependencies): Promise<{ status: 'ok' }> {
  await pingDatabase(pool).catch((cause: unknown) => {
    throw new ApiError('database_unavailable', { cause });
  });
  return { status: 'ok' };
}

import { randomUUID } from 'node:crypto';

import { saveRequestSchema } from '../../core/sync';
import type { ProjectContent } from '../../core/types';
import { addMs, DAY_MS } from '../src/clock';
import { findAccountByEmail } from '../src/db/users';
import type { Dependencies } from '../src/dependencies';
import { signUp } from '../src/services/auth';
import { grantPro } from '../src/services/entitlements';
import { pushProject } from '../src/services/projects';
import { createFreeProjects, createProProjects } from './seedProjects';

const PASSWORD = 'sawdust-dev';
const PRO_DURATION_MS = 365 * DAY_MS;
const PROJECT_INTERVAL_MS = 3 * DAY_MS;

export const TEST_LOGINS = [
  { tier: 'Free', email: 'free@kerfbench.test', password: PASSWORD },
  { tier: 'Pro', email: 'pro@kerfbench.test', password: PASSWORD },
] as const;

/** Creates each test login that is missing, with its projects. An existing one is left as it is. */
export async function seedTestLogins(dependencies: Dependencies): Promise<void> {
  const { pool, clock } = dependencies;
  for (const { tier, email, password } of TEST_LOGINS) {
    if (await findAccountByEmail(pool, email)) continue;
    const { user } = await signUp(dependencies, { email, password });
    if (tier === 'Pro') await grantPro(pool, user.id, addMs(clock.getNow(), PRO_DURATION_MS));
    await seedProjects(
      dependencies,
      user.id,
      tier === 'Pro' ? createProProjects() : createFreeProjects(),
    );
  }
}

/** Dates the projects a few days apart, the first one newest. */
async function seedProjects(
  dependencies: Dependencies,
  ownerId: string,
  contents: ProjectContent[],
) {
  for (const [index, content] of contents.entries()) {
    const savedAt = addMs(dependencies.clock.getNow(), -index * PROJECT_INTERVAL_MS).toISOString();
    const request = saveRequestSchema.parse({
      ...content,
      createdAt: savedAt,
      updatedAt: savedAt,
      version: 1,
      revisionId: randomUUID(),
      ancestorIds: [],
    });
    await pushProject(
      dependencies,
      { ownerId, projectId: randomUUID() },
      { type: 'save', request },
    );
  }
}

import type { ProjectKey } from '../db/projects';
import type { ActiveSession } from '../db/sessions';
import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import { duplicateProject, pullProjects, pushProject } from '../services/projects';
import { createRoute, type Route } from './route';

/** The owner always comes from the session, so no request can address another user's project. */
export function getProjectKey(input: {
  session: ActiveSession;
  params: { id: string };
}): ProjectKey {
  return { ownerId: input.session.user.id, projectId: input.params.id };
}

export function createProjectRoutes(dependencies: Dependencies): Route[] {
  return [
    createRoute(endpoints.pullProjects, ({ session, query }) =>
      pullProjects(dependencies, session, query.since),
    ),
    createRoute(endpoints.saveProject, (input) =>
      pushProject(dependencies, getProjectKey(input), { type: 'save', request: input.body }),
    ),
    createRoute(endpoints.deleteProject, (input) =>
      pushProject(dependencies, getProjectKey(input), { type: 'delete', request: input.body }),
    ),
    createRoute(endpoints.duplicateProject, (input) =>
      duplicateProject(dependencies, getProjectKey(input), input.body),
    ),
  ];
}

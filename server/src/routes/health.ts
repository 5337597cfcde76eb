import type { Dependencies } from '../dependencies';
import { endpoints } from '../endpoints';
import { checkHealth } from '../services/health';
import { createRoute, type Route } from './route';

export function createHealthRoutes(dependencies: Dependencies): Route[] {
  return [createRoute(endpoints.getHealth, () => checkHealth(dependencies))];
}

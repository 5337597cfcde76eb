import deburr from 'lodash/deburr';

import type { ProjectSummary } from '@/stores/projects/projectSummary';

/** iOS types a curly apostrophe where other keyboards type a straight one. */
function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/['‘’]/g, '');
}

/** The projects whose name has every word of `query`, whatever the case and accents. */
export function searchProjects(projects: ProjectSummary[], query: string): ProjectSummary[] {
  const terms = normalizeText(query).split(/\s+/);
  return projects.filter(({ content }) => {
    const name = normalizeText(content.name);
    return terms.every((term) => name.includes(term));
  });
}

import { MAX_PROJECT_BYTES } from '../project';
import { pickProjectContent } from '../sync';
import type { ProjectContent } from '../types';

export const PROJECT_FILE_FORMAT = 'kerfbench';
/** `MAX_PROJECT_BYTES` counts JSON without white space, so a file may be several times larger. */
export const MAX_PROJECT_FILE_BYTES = 5 * MAX_PROJECT_BYTES;

export function serializeProjectFile(
  content: ProjectContent,
  { includeQuote = false }: { includeQuote?: boolean } = {},
): string {
  const { quote, ...design } = pickProjectContent(content);
  const file = { format: PROJECT_FILE_FORMAT, ...design, ...(includeQuote && { quote }) };
  return `${JSON.stringify(file, null, 2)}\n`;
}

import get from 'lodash/get';
import has from 'lodash/has';
import omit from 'lodash/omit';
import * as z from 'zod';

import { findContentErrors, projectContentSchema, SCHEMA_VERSION } from '../project';
import type { ProjectContent } from '../types';
import { MAX_PROJECT_FILE_BYTES, PROJECT_FILE_FORMAT } from './fileFormat';
import type { ImportError } from './importError';

export interface ReadableFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export type ImportResult =
  { ok: true; content: ProjectContent } | { ok: false; error: ImportError };

/** The part of the file that is the same in every `schemaVersion`. */
const envelopeSchema = z.looseObject({ format: z.literal(PROJECT_FILE_FORMAT) });
/** `photoUrl` is dropped, because a foreign URL would receive the session token. */
const NON_CONTENT_FIELDS = ['format', 'photoUrl'];

function createFailure(error: ImportError): ImportResult {
  return { ok: false, error };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function convertIssue(issue: z.core.$ZodIssue | undefined, input: unknown): ImportError {
  // The size limit is the schema's only check of the project as a whole.
  if (!issue?.path.length) return { code: 'projectTooLarge' };
  const { code, path } = issue;
  if (code === 'too_big' && path.join() === 'items') return { code: 'tooManyItems' };
  if (get(input, path) === undefined) return { code: 'missingField', path };
  if (code === 'invalid_key') return { code: 'unknownField', path };
  if (code === 'unrecognized_keys')
    return { code: 'unknownField', path: [...path, ...issue.keys.slice(0, 1)] };
  return { code: code === 'too_big' || code === 'too_small' ? 'outOfRange' : 'invalidValue', path };
}

/** The path of the first field of `input` that the schema dropped from `parsed`. */
function findUnknownField(input: unknown, parsed: unknown): PropertyKey[] | null {
  if (typeof input !== 'object' || input === null) return null;
  for (const [name, value] of Object.entries(input)) {
    const key = Array.isArray(input) ? Number(name) : name;
    const nestedPath = has(parsed, [key]) ? findUnknownField(value, get(parsed, [key])) : [];
    if (nestedPath) return [key, ...nestedPath];
  }
  return null;
}

function parseProjectFile(text: string): ImportResult {
  const json = parseJson(text);
  if (json === undefined) return createFailure({ code: 'invalidJson' });
  const file = envelopeSchema.safeParse(json).data;
  if (!file) return createFailure({ code: 'unknownFormat' });
  if (typeof file.schemaVersion === 'number' && file.schemaVersion > SCHEMA_VERSION) {
    return createFailure({ code: 'newerSchema' });
  }

  const { data: content, error } = projectContentSchema.safeParse(file);
  if (error) return createFailure(convertIssue(error.issues[0], file));
  // A misspelt optional field would otherwise take its default and change the cut list unnoticed.
  const unknownPath = findUnknownField(omit(file, NON_CONTENT_FIELDS), content);
  if (unknownPath) return createFailure({ code: 'unknownField', path: unknownPath });
  const [contentError] = findContentErrors(content);
  return contentError ? createFailure(contentError) : { ok: true, content };
}

/** Validates `file` and gives each item a new id. An oversize file is not read. */
export async function importProjectFile(
  file: ReadableFile,
  createId: () => string,
): Promise<ImportResult> {
  if (file.sizeBytes > MAX_PROJECT_FILE_BYTES) return createFailure({ code: 'fileTooLarge' });
  const result = parseProjectFile(new TextDecoder().decode(await file.readBytes()));
  if (!result.ok) return result;
  const items = result.content.items.map((item) => ({ ...item, id: createId() }));
  return { ok: true, content: { ...result.content, items } };
}

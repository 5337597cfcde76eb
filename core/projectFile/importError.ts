import {
  describeContentError,
  MAX_ITEM_COUNT,
  MAX_PROJECT_BYTES,
  type ContentError,
} from '../project';
import type { Unit } from '../types';
import { MAX_PROJECT_FILE_BYTES } from './fileFormat';

const BYTES_PER_MEGABYTE = 1_000_000;

const FIELD_PROBLEMS = {
  missingField: 'A value is missing from this file',
  unknownField: "This file has an entry that Kerfbench doesn't know",
  outOfRange: 'A value in this file is out of range',
  invalidValue: "A value in this file isn't valid",
};

export type ImportError =
  | { code: 'fileTooLarge' | 'projectTooLarge' | 'tooManyItems' }
  | { code: 'invalidJson' | 'unknownFormat' | 'newerSchema' }
  | { code: keyof typeof FIELD_PROBLEMS; path: PropertyKey[] }
  | ContentError;

/** `['items', 0, 'params', 'widthMm']` becomes "item 1 › params › widthMm". */
function describePath(path: PropertyKey[]): string {
  const [field, index, ...itemPath] = path;
  const isInItem = field === 'items' && typeof index === 'number';
  return (isInItem ? [`item ${index + 1}`, ...itemPath] : path).join(' › ');
}

export function describeImportError(error: ImportError, unit: Unit): string {
  if ('path' in error) return `${FIELD_PROBLEMS[error.code]}: ${describePath(error.path)}.`;
  switch (error.code) {
    case 'fileTooLarge':
      return `This file is too large. A project file is at most ${MAX_PROJECT_FILE_BYTES / BYTES_PER_MEGABYTE} MB.`;
    case 'projectTooLarge':
      return `This project holds more than the ${MAX_PROJECT_BYTES / BYTES_PER_MEGABYTE} MB that Kerfbench can save.`;
    case 'tooManyItems':
      return `This project has more than the ${MAX_ITEM_COUNT} items that Kerfbench can save.`;
    case 'invalidJson':
      return "This file is damaged, or isn't a project file. Choose a .json file exported from Kerfbench.";
    case 'unknownFormat':
      return 'This file is from another app. Choose a .json file exported from Kerfbench.';
    case 'newerSchema':
      return 'This file was made with a newer version of Kerfbench. Update the app to import it.';
    default:
      return describeContentError(error, unit);
  }
}

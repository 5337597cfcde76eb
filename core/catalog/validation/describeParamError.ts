import type { ParamError, ParamErrorCode } from './paramError';
import type { ParamKey, Unit } from '../../types';
import { formatLength } from '../../units';

interface Wording {
  /** The whole message when no limit is known. */
  problem: string;
  /** Starts the message about a count. */
  countPrefix?: string;
  /** Ends the message about a length. */
  lengthSuffix?: string;
}

const AT_WIDTH = 'At this width,';
const AT_HEIGHT = 'At this height,';

const WORDINGS: Record<ParamErrorCode, Wording> = {
  notANumber: { problem: 'Enter a number.' },
  notAnInteger: { problem: 'Enter a whole number.' },
  outOfRange: { problem: "That is outside this plan's limits." },
  bayTooNarrow: {
    problem: 'There is too little room between the uprights.',
    countPrefix: AT_WIDTH,
    lengthSuffix: 'to leave room between the uprights',
  },
  bayTooWide: {
    problem: 'A bay is too wide for its parts to fit a sheet.',
    countPrefix: AT_WIDTH,
    lengthSuffix: 'for every part to fit a sheet',
  },
  kneeSpaceTooNarrow: {
    problem: 'There is too little knee space.',
    lengthSuffix: 'to leave enough knee space',
  },
  doorTooNarrow: {
    problem: 'A door would be too narrow.',
    countPrefix: AT_WIDTH,
    lengthSuffix: 'to leave room for the door',
  },
  doorTooLow: {
    problem: 'A door would be too low for its hinges.',
    countPrefix: AT_HEIGHT,
    lengthSuffix: 'to leave room for the door',
  },
  drawersTooLow: {
    problem: 'The drawers would be too shallow.',
    countPrefix: AT_HEIGHT,
    lengthSuffix: 'with this many drawers',
  },
  drawersTooHigh: {
    problem: 'The drawers would be too tall.',
    countPrefix: AT_HEIGHT,
    lengthSuffix: 'with so few drawers',
  },
  noSlideFits: {
    problem: 'No drawer slide fits this depth.',
    lengthSuffix: 'to fit the shortest drawer slide',
  },
  shelvesTooClose: {
    problem: 'The shelves would be too close together.',
    countPrefix: AT_HEIGHT,
    lengthSuffix: 'to leave room between the shelves',
  },
  hangingTooLow: {
    problem: 'There is too little room to hang clothes.',
    countPrefix: AT_HEIGHT,
    lengthSuffix: 'to leave room to hang clothes',
  },
};

const PARAM_NOUNS: Record<ParamKey, string | { one: string; many: string }> = {
  widthMm: 'Width',
  heightMm: 'Height',
  depthMm: 'Depth',
  thicknessMm: 'Thickness',
  drawerCount: { one: 'drawer', many: 'drawers' },
  shelfCount: { one: 'shelf', many: 'shelves' },
  bayCount: { one: 'bay', many: 'bays' },
};

/** "Width must be at least 300 mm." or "At this height, 3 drawers at most." */
export function describeParamError(error: ParamError, unit: Unit): string {
  const { code, key, keys, bound } = error;
  const { problem, countPrefix = 'This plan takes', lengthSuffix } = WORDINGS[code];
  const limit = unit === 'in' ? error.inchLimit : error.limit;
  if (limit === null) return problem;

  const noun = PARAM_NOUNS[key];
  if (typeof noun !== 'string') {
    if (limit === 0 && bound === 'max') return `${countPrefix} no ${noun.one} fits.`;
    const amount = `${limit} ${limit === 1 ? noun.one : noun.many}`;
    return `${countPrefix} ${amount} ${bound === 'min' ? 'at least' : 'at most'}.`;
  }

  const length = formatLength(limit, unit, key === 'thicknessMm' ? 'exact' : 'standard');
  const rule = `${noun} ${bound === 'min' ? 'must be at least' : 'can be at most'} ${length}`;
  if (code === 'bayTooWide' && keys.includes('bayCount')) return `${rule}. Add a bay to go wider.`;
  return lengthSuffix ? `${rule} ${lengthSuffix}.` : `${rule}.`;
}

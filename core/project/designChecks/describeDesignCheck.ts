import type { DesignCheck, DesignFix } from './types';
import type { Material, ParamKey, Unit } from '../../types';
import { formatLength } from '../../units';

const POUNDS_PER_KG = 2.20462;

const MATERIAL_NOUNS: Record<Material, string> = {
  melamine: 'melamine',
  mdf: 'MDF',
  plywood: 'plywood',
};

const SIZE_ADJECTIVES: Partial<Record<ParamKey, string>> = {
  widthMm: 'wide',
  heightMm: 'high',
  depthMm: 'deep',
};

function formatMass(massKg: number, unit: Unit): string {
  return unit === 'in' ? `${Math.round(massKg * POUNDS_PER_KG)} lb` : `${Math.round(massKg)} kg`;
}

/** What will go wrong: "This shelf will sag about 7 mm." */
export function describeDesignProblem(check: DesignCheck, unit: Unit): string {
  const value = formatLength(check.value, unit);
  const limit = formatLength(check.limit, unit);
  const isSingle = check.panelCount === 1;
  switch (check.code) {
    case 'shelfSag':
      return `${isSingle ? 'This shelf' : 'These shelves'} will sag about ${value}.`;
    case 'topSag':
      return `The top will sag about ${value}.`;
    case 'doorWiderThanHigh':
      return isSingle
        ? 'This door is wider than it is high, so it will drop on its hinges.'
        : 'These doors are wider than they are high, so they will drop on their hinges.';
    case 'doorTooHeavy': {
      const mass = formatMass(check.value, unit);
      return `${isSingle ? 'This' : 'Each'} door weighs about ${mass}, which strains its hinges.`;
    }
    case 'tooShallowForHangers':
      return `Hangers need ${limit} inside, and this is only ${value} deep.`;
    case 'railTooLong':
      return `A hanging rail ${value} long will bend under a full load.`;
    case 'drawerTooWide':
      return `A drawer ${value} wide will twist and bind on slides this short.`;
    case 'tooTallForRoom':
      return `Standing this up takes ${value}, and the room is ${limit} high.`;
  }
}

/** A button's label: "Add a divider". */
export function describeDesignFix(fix: DesignFix, unit: Unit): string {
  if (fix.kind === 'frontMaterial') return `Use ${MATERIAL_NOUNS[fix.material]} fronts`;
  if (fix.kind === 'carcassBoard') {
    return `Use ${formatLength(fix.thicknessMm, unit, 'exact')} ${MATERIAL_NOUNS[fix.material]}`;
  }
  const { key, value, previousValue } = fix;
  if (key === 'bayCount') {
    const dividerCount = value - previousValue;
    return dividerCount === 1 ? 'Add a divider' : `Add ${dividerCount} dividers`;
  }
  return `Make it ${formatLength(value, unit)} ${SIZE_ADJECTIVES[key]}`;
}

import type { Part, PartOverride, ProjectContent, SceneItem } from '../types';

type PartIdentity = Pick<Part, 'itemId' | 'overrideKey'>;
type PartOverrides = SceneItem['partOverrides'];

function updateOverrides(
  content: ProjectContent,
  itemId: string,
  update: (partOverrides: PartOverrides) => PartOverrides,
): ProjectContent {
  const items = content.items.map((item) =>
    item.id === itemId ? { ...item, partOverrides: update(item.partOverrides) } : item,
  );
  return { ...content, items };
}

export function hasPartOverride(content: ProjectContent, part: PartIdentity): boolean {
  return content.items.some(
    (item) => item.id === part.itemId && part.overrideKey in item.partOverrides,
  );
}

/** Merges `change` into the part's override. */
export function overridePart(
  content: ProjectContent,
  { itemId, overrideKey }: PartIdentity,
  change: PartOverride,
): ProjectContent {
  return updateOverrides(content, itemId, (overrides) => ({
    ...overrides,
    [overrideKey]: { ...overrides[overrideKey], ...change },
  }));
}

export function resetPart(
  content: ProjectContent,
  { itemId, overrideKey }: PartIdentity,
): ProjectContent {
  return updateOverrides(content, itemId, (overrides) =>
    Object.fromEntries(Object.entries(overrides).filter(([key]) => key !== overrideKey)),
  );
}

/** The other members of `parts` that an override of `part` also changes. */
export function findLinkedParts<LinkedPart extends Part>(
  parts: readonly LinkedPart[],
  part: Part,
): LinkedPart[] {
  return parts.filter(
    ({ id, itemId, overrideKey }) =>
      id !== part.id && itemId === part.itemId && overrideKey === part.overrideKey,
  );
}

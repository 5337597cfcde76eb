import { createHash } from 'node:crypto';

/** A repeatable sequence: each value is the hash of `seed` and a counter. */
export function createRandom(seed: number) {
  let drawCount = 0;
  const drawBytes = () => createHash('sha256').update(`${seed}/${++drawCount}`).digest();
  const drawInteger = (limit: number) => drawBytes().readUInt32BE() % limit;

  return {
    /** From 0 to `limit` - 1. */
    drawInteger,
    pickItem: <Item>(items: Item[]): Item | undefined => items[drawInteger(items.length)],
    createId: () =>
      drawBytes()
        .toString('hex', 0, 16)
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}

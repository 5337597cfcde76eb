/** I and O are left out: written on a panel, "I1" and "O1" read as 11 and 01. */
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A to Z, then AA, AB and so on. */
export function getItemCode(itemIndex: number): string {
  const prefixIndex = Math.floor(itemIndex / CODE_LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getItemCode(prefixIndex);
  return prefix + CODE_LETTERS.charAt(itemIndex % CODE_LETTERS.length);
}

/** A shallow comparison of two objects with the same keys. */
export function areFieldsIdentical<Value extends object>(a: Value, b: Value): boolean {
  for (const key in a) {
    if (a[key] !== b[key]) return false;
  }
  return true;
}

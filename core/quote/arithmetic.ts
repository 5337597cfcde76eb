/** A factor is what an amount is multiplied by: a quantity or a percentage. */
export const FACTOR_DECIMAL_COUNT = 3;
export const FACTOR_SCALE = 1000;

/** `factor` as an integer count of thousandths. */
export function scaleFactor(factor: number): number {
  return Math.round(factor * FACTOR_SCALE);
}

/**
 * `amountMinor * factor / divisor`, rounded half up to a minor unit. The product is a bigint, so
 * the result is exact whenever it is a safe integer. No argument may be negative.
 */
export function multiplyAmount(amountMinor: number, factor: number, divisor = 1): number {
  const numerator = BigInt(amountMinor) * BigInt(scaleFactor(factor));
  const denominator = BigInt(divisor * FACTOR_SCALE);
  return Number((numerator + denominator / 2n) / denominator);
}

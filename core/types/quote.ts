/** A project's prices. Amounts are integers in the minor unit of `currencyCode`. */
export interface Quote {
  currencyCode: string;
}

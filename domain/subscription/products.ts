/** The subscription ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  yearly: 'com.trimheight.app.yearly',
  monthly: 'com.trimheight.app.monthly',
};

type BillingPeriod = keyof typeof PRODUCT_IDS;

export interface Product {
  id: string;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  priceMicros: number;
}

export function getBillingPeriod(productId: string): BillingPeriod {
  return productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly';
}

/** Returns the whole percentage that a year saves over twelve months, or 0. */
export function getYearlySavingPercent(products: readonly Product[]): number {
  const yearly = products.find(({id}) => id === PRODUCT_IDS.yearly);
  const monthly = products.find(({id}) => id === PRODUCT_IDS.monthly);
  if (!yearly || !monthly) {
    return 0;
  }
  const fullPrice = 12 * monthly.priceMicros;
  return Math.max(
    0,
    Math.floor((100 * (fullPrice - yearly.priceMicros)) / fullPrice),
  );
}

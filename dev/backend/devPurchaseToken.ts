/** The purchase token that the dev backend accepts as a premium purchase. */
export const DEV_PURCHASE_TOKEN = 'dev-purchase-token';

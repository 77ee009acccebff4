import type {androidpublisher_v3} from '@googleapis/androidpublisher';
import {ANDROID_PACKAGE_NAME, PREMIUM_PRODUCT_ID} from '@wristpoint/domain';
import {z} from 'zod';
import type {PurchaseVerifier} from './PurchaseVerifier';

/** The other values of `purchaseState` are 1 (cancelled) and 2 (pending). */
const PURCHASED_STATE = 0;

/**
 * An error response that rejects the purchase token itself. Any other error is
 * an outage or a configuration fault, and must not revoke a purchase.
 */
const tokenErrorSchema = z.object({
  response: z.object({
    data: z.object({
      error: z.object({
        errors: z
          .array(
            z.object({
              reason: z.enum([
                'invalid',
                'purchaseTokenDoesNotMatchProductId',
                'purchaseTokenNotFound',
                'purchaseTokenNoLongerValid',
              ]),
            }),
          )
          .nonempty(),
      }),
    }),
  }),
});

export function createPlayPurchaseVerifier(
  client: androidpublisher_v3.Androidpublisher,
): PurchaseVerifier {
  return {
    async verifyPurchase(purchaseToken) {
      try {
        const {data} = await client.purchases.products.get({
          packageName: ANDROID_PACKAGE_NAME,
          productId: PREMIUM_PRODUCT_ID,
          token: purchaseToken,
        });
        return data.purchaseState === PURCHASED_STATE
          ? {status: 'purchased'}
          : {status: 'not_purchased'};
      } catch (error) {
        return tokenErrorSchema.safeParse(error).success
          ? {status: 'not_purchased'}
          : {status: 'unavailable', cause: error};
      }
    },
  };
}

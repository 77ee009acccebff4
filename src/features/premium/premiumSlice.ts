import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

const entitlementSchema = z.object({
  purchaseToken: z.string(),
  /** When the store or the backend last confirmed the purchase, in ISO 8601. */
  verifiedAt: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const storedPremiumSchema = z.object({
  /** Null for a free user. Cached, so that Premium works offline. */
  entitlement: entitlementSchema.nullable(),
});

export interface PremiumState extends z.infer<typeof storedPremiumSchema> {
  /** True while the store awaits a payment, such as cash or a parent's approval. */
  isPurchasePending: boolean;
}

export type PremiumStatus = 'free' | 'pending' | 'owned';

const initialState: PremiumState = {
  entitlement: null,
  isPurchasePending: false,
};

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    entitlementGranted(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
    /** Only for a definite "not purchased" from the store or the backend, never for an outage. */
    entitlementRevoked(state) {
      state.entitlement = null;
    },
    purchasePendingChanged(state, action: PayloadAction<boolean>) {
      state.isPurchasePending = action.payload;
    },
  },
  selectors: {
    selectEntitlement: state => state.entitlement,
    selectIsPremium: state => state.entitlement !== null,
    selectPremiumStatus(state): PremiumStatus {
      if (state.entitlement !== null) {
        return 'owned';
      }
      return state.isPurchasePending ? 'pending' : 'free';
    },
  },
});

export const {entitlementGranted, entitlementRevoked, purchasePendingChanged} =
  premiumSlice.actions;
export const {selectEntitlement, selectIsPremium, selectPremiumStatus} =
  premiumSlice.selectors;

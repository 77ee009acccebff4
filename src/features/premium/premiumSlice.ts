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

export type PremiumState = z.infer<typeof storedPremiumSchema>;

const initialState: PremiumState = {entitlement: null};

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
  },
  selectors: {
    selectEntitlement: state => state.entitlement,
    selectIsPremium: state => state.entitlement !== null,
  },
});

export const {entitlementGranted, entitlementRevoked} = premiumSlice.actions;
export const {selectEntitlement, selectIsPremium} = premiumSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedAccountSchema = z.object({
  /** Outlives an expired session, to prefill the sign-in form. */
  email: z.string().nullable(),
});

export interface AccountState extends z.infer<typeof storedAccountSchema> {
  /** True while the keychain holds a token for `email`. */
  isSignedIn: boolean;
}

const initialState: AccountState = {email: null, isSignedIn: false};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<{email: string}>) {
      state.email = action.payload.email;
      state.isSignedIn = true;
    },
    sessionExpired(state) {
      state.isSignedIn = false;
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectEmail: state => state.email,
    selectIsSignedIn: state => state.isSignedIn,
  },
});

export const {signedIn, sessionExpired, signedOut} = accountSlice.actions;
export const {selectEmail, selectIsSignedIn} = accountSlice.selectors;

import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedAccountSchema = z.object({});

export type AccountState = object;

const initialState: AccountState = {};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
});

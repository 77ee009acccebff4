import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedSharingSchema = z.object({});

export type SharingState = object;

const initialState: SharingState = {};

export const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {},
});

export function selectIsMatchShared(
  _state: unknown,
  _matchId: string,
): boolean {
  return false;
}

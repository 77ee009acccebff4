import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedPhoneScoringSchema = z.object({});

export type PhoneScoringState = object;

const initialState: PhoneScoringState = {};

export const phoneScoringSlice = createSlice({
  name: 'phoneScoring',
  initialState,
  reducers: {},
});

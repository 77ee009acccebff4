import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_FORMATS,
  type Language,
  LANGUAGES,
  type MatchFormat,
  matchFormatSchema,
  MAX_NAME_LENGTH,
  normalizeName,
  type Sport,
  sportSchema,
} from '@wristpoint/domain';
import {z} from 'zod';

export const storedSettingsSchema = z.object({
  language: z.enum(LANGUAGES),
  defaultFormats: z.record(sportSchema, matchFormatSchema),
  /** Replaces "Me" for spectators and in shared results. Empty when not set. */
  userName: z.string(),
  isHapticsEnabled: z.boolean(),
  isSpokenScoreEnabled: z.boolean(),
});

export type SettingsState = z.infer<typeof storedSettingsSchema>;

const initialState: SettingsState = {
  language: 'en',
  defaultFormats: DEFAULT_FORMATS,
  userName: '',
  isHapticsEnabled: true,
  isSpokenScoreEnabled: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    defaultFormatChanged(
      state,
      action: PayloadAction<{sport: Sport; format: MatchFormat}>,
    ) {
      state.defaultFormats[action.payload.sport] = action.payload.format;
    },
    userNameChanged(state, action: PayloadAction<string>) {
      state.userName = normalizeName(action.payload, MAX_NAME_LENGTH);
    },
    hapticsToggled(state, action: PayloadAction<boolean>) {
      state.isHapticsEnabled = action.payload;
    },
    spokenScoreToggled(state, action: PayloadAction<boolean>) {
      state.isSpokenScoreEnabled = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectDefaultFormats: state => state.defaultFormats,
    selectUserName: state => state.userName,
    selectIsHapticsEnabled: state => state.isHapticsEnabled,
    selectIsSpokenScoreEnabled: state => state.isSpokenScoreEnabled,
  },
});

export const {
  languageChanged,
  defaultFormatChanged,
  userNameChanged,
  hapticsToggled,
  spokenScoreToggled,
} = settingsSlice.actions;

export const {
  selectLanguage,
  selectDefaultFormats,
  selectUserName,
  selectIsHapticsEnabled,
  selectIsSpokenScoreEnabled,
} = settingsSlice.selectors;

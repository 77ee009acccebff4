import {createSelector} from '@reduxjs/toolkit';

import {createTranslator} from '../../i18n/translator';
import {selectLanguage} from './settingsSlice';

export const selectTranslator = createSelector(
  [selectLanguage],
  createTranslator,
);

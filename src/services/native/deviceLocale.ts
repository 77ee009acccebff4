import {LANGUAGES} from '@wristpoint/domain';
import {findBestLanguageTag} from 'react-native-localize';
import type {DeviceLocale} from '../DeviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};

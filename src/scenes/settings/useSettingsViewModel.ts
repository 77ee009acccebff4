import type {Language} from '@wristpoint/domain';
import {useState} from 'react';

import {CSV_FORMAT} from '../../features/export/csvFormat';
import {selectAccessRules} from '../../features/premium/accessRules';
import {
  type PremiumStatus,
  selectPremiumStatus,
} from '../../features/premium/premiumSlice';
import {
  hapticsToggled,
  languageChanged,
  selectDefaultFormats,
  selectIsHapticsEnabled,
  selectIsSpokenScoreEnabled,
  selectUserName,
  spokenScoreToggled,
  userNameChanged,
} from '../../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useServices} from '../../features/store/ServicesContext';
import {formatMatchLength} from '../../i18n/matchFormat';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import type {BusyAction} from '../common/useBusyAction';
import {useExportAction} from '../common/useExportAction';

type SheetName = 'language' | 'userName';
type RouteName = 'Premium' | 'DefaultFormat' | 'Backup' | 'WidgetGuide';

export interface SettingsViewModel {
  premiumStatus: PremiumStatus;
  canExport: boolean;
  defaultFormatSummary: string;
  userName: string;
  isHapticsEnabled: boolean;
  isSpokenScoreEnabled: boolean;
  appVersion: string;
  visibleSheet: SheetName | null;
  csvExportAction: BusyAction;
  openScreen: (routeName: RouteName) => void;
  openSheet: (sheetName: SheetName) => void;
  closeSheet: () => void;
  setUserName: (userName: string) => void;
  setLanguage: (language: Language) => void;
  setHapticsEnabled: (isEnabled: boolean) => void;
  setSpokenScoreEnabled: (isEnabled: boolean) => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const translator = useTranslator();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  const defaultFormats = useAppSelector(selectDefaultFormats);
  const tennisLength = formatMatchLength(defaultFormats.tennis, translator);
  const padelLength = formatMatchLength(defaultFormats.padel, translator);

  return {
    premiumStatus: useAppSelector(selectPremiumStatus),
    canExport: useAppSelector(selectAccessRules).canExport,
    defaultFormatSummary:
      tennisLength === padelLength
        ? tennisLength
        : translator.translate('settings.defaultFormat.perSport'),
    userName: useAppSelector(selectUserName),
    isHapticsEnabled: useAppSelector(selectIsHapticsEnabled),
    isSpokenScoreEnabled: useAppSelector(selectIsSpokenScoreEnabled),
    appVersion: useServices().config.appVersion,
    visibleSheet,
    csvExportAction: useExportAction(CSV_FORMAT, 'csvExport.empty'),
    openScreen: routeName => navigation.navigate(routeName),
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(null),
    setUserName: userName => dispatch(userNameChanged(userName)),
    setLanguage: language => dispatch(languageChanged(language)),
    setHapticsEnabled: isEnabled => dispatch(hapticsToggled(isEnabled)),
    setSpokenScoreEnabled: isEnabled => dispatch(spokenScoreToggled(isEnabled)),
  };
}

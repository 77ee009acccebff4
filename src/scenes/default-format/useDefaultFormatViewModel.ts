import type {MatchFormat, Sport} from '@wristpoint/domain';
import {useState} from 'react';

import {
  defaultFormatChanged,
  selectDefaultFormats,
} from '../../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useAppNavigation} from '../../navigation/routes';

interface DefaultFormatViewModel {
  sport: Sport;
  format: MatchFormat;
  setSport: (sport: Sport) => void;
  /** Saves `format` as the default of the selected sport. */
  setFormat: (format: MatchFormat) => void;
  goBack: () => void;
}

export function useDefaultFormatViewModel(): DefaultFormatViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const defaultFormats = useAppSelector(selectDefaultFormats);
  const [sport, setSport] = useState<Sport>('tennis');

  return {
    sport,
    format: defaultFormats[sport],
    setSport,
    setFormat: format => dispatch(defaultFormatChanged({sport, format})),
    goBack: navigation.goBack,
  };
}

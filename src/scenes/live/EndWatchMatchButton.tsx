import {
  canEndEarly,
  type EarlyEnding,
  type MatchRecord,
} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {EndMatchSheet} from '../../components/EndMatchSheet';
import {useSnackbar} from '../../components/Snackbar';
import {useAppDispatch} from '../../features/store/hooks';
import {useServices} from '../../features/store/ServicesContext';
import {endWatchMatch} from '../../features/watch-sync/saveWatchMatches';
import {useTranslator} from '../../i18n/TranslatorContext';

/** Saves the last known score of a watch that may never reconnect. */
export function EndWatchMatchButton({
  match,
}: {
  match: MatchRecord;
}): ReactElement {
  const {translate} = useTranslator();
  const {crashReporter} = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function endMatch(ending: EarlyEnding): void {
    dispatch(endWatchMatch(match, ending)).catch(error => {
      crashReporter.reportError(error);
      showSnackbar({message: translate('live.endMatchFailed')});
    });
  }

  function requestEnding(): void {
    if (canEndEarly(match)) {
      setIsSheetVisible(true);
    } else {
      // A match with no point is discarded, whatever the ending.
      endMatch({status: 'abandoned'});
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="flag-checkered"
        label={translate('live.endMatch')}
        onPress={requestEnding}
      />
      <EndMatchSheet
        isVisible={isSheetVisible}
        match={match}
        onEnd={endMatch}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

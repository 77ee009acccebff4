import {
  canEndEarly,
  type EarlyEnding,
  type MatchRecord,
} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {EndMatchSheet} from '../../components/EndMatchSheet';
import {endWatchMatch} from '../../features/watch-sync/saveWatchMatches';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useTryDispatch} from '../common/useTryDispatch';

/** Saves the last known score of a watch that may never reconnect. */
export function EndWatchMatchButton({
  match,
}: {
  match: MatchRecord;
}): ReactElement {
  const {translate} = useTranslator();
  const tryDispatch = useTryDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function endMatch(ending: EarlyEnding): void {
    tryDispatch(endWatchMatch(match, ending), {
      message: translate('live.endMatchFailed'),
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

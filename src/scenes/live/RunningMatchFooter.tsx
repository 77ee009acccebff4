import type {MatchRecord} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {
  selectIsSpokenScoreEnabled,
  spokenScoreToggled,
} from '../../features/settings/settingsSlice';
import {selectIsMatchShared} from '../../features/spectator/sharingSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

export function RunningMatchFooter({
  match,
}: {
  match: MatchRecord;
}): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSpoken = useAppSelector(selectIsSpokenScoreEnabled);
  const isShared = useAppSelector(state =>
    selectIsMatchShared(state, match.id),
  );
  const {source} = match;

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="fullscreen"
          label={translate('bigScore.title')}
          onPress={() => navigation.navigate('BigScore', {source})}
        />
        <Button
          variant="secondary"
          icon={isSpoken ? 'volume-off' : 'volume-high'}
          label={translate(isSpoken ? 'live.muteScore' : 'live.callScore')}
          onPress={() => dispatch(spokenScoreToggled(!isSpoken))}
        />
      </ButtonRow>
      {source === 'phone' ? (
        <Button
          icon="play"
          label={translate('live.resumeScoring')}
          onPress={() => navigation.navigate('PhoneScoring')}
        />
      ) : (
        <Button
          icon="broadcast"
          label={translate(isShared ? 'live.showShareCode' : 'live.share')}
          onPress={() => navigation.navigate('ShareMatch', {source})}
        />
      )}
    </>
  );
}

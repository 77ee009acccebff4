import type {ReactElement} from 'react';

import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {MatchPlaceholder} from '../common/MatchPlaceholder';
import {useStoredMatch} from '../common/useStoredMatch';
import {EditMatchForm} from './EditMatchForm';

export function EditMatchScene({
  route,
}: StackSceneProps<'EditMatch'>): ReactElement {
  const {translate} = useTranslator();
  const state = useStoredMatch(route.params.matchId);

  // The typed text is kept if the watch reopens the match, or a new result hides it.
  if ('match' in state) {
    return <EditMatchForm match={state.match} />;
  }
  return (
    <MatchPlaceholder
      title={translate('matchDetail.edit.title')}
      state={state}
    />
  );
}

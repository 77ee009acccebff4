import type {MatchRecord} from '@wristpoint/domain';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {useSnackbar} from '../../components/Snackbar';
import {saveMatchTexts} from '../../features/history/matchEdits';
import {
  formatMatchTexts,
  type MatchTexts,
  parseMatchTexts,
} from '../../features/history/matchTexts';
import {useListRecentOpponentsQuery} from '../../features/matches/recentOpponentsQuery';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {useTryDispatch} from '../common/useTryDispatch';
import {useBusyAction} from '../common/useBusyAction';
import {type DiscardPrompt, useDiscardPrompt} from '../common/useDiscardPrompt';

interface EditMatchViewModel {
  /** As typed. */
  texts: MatchTexts;
  /** Suggestions for the name of side B. */
  recentOpponents: string[];
  isSaving: boolean;
  discardPrompt: DiscardPrompt;
  changeText: (field: keyof MatchTexts, text: string) => void;
  saveChanges: () => void;
  goBack: () => void;
}

export function useEditMatchViewModel(match: MatchRecord): EditMatchViewModel {
  const translator = useTranslator();
  const {translate} = translator;
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const tryDispatch = useTryDispatch();
  const {data: recentOpponents = []} = useListRecentOpponentsQuery(undefined);
  const [initialTexts] = useState(() => formatMatchTexts(match, translator));
  const [texts, setTexts] = useState(initialTexts);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = !shallowEqual(texts, initialTexts);
  const discardPrompt = useDiscardPrompt(hasChanges && !isSaved);

  // The screen closes in an effect, after the render that disables the discard prompt.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveAction = useBusyAction(async () => {
    const isSuccessful = await tryDispatch(
      saveMatchTexts(match.id, parseMatchTexts(texts, translator)),
      {
        message: translate('matchDetail.edit.saveFailed'),
      },
    );
    if (isSuccessful) {
      setIsSaved(true);
      showSnackbar({message: translate('matchDetail.edit.saved')});
    }
  });

  return {
    texts,
    recentOpponents: match.userSide === 'A' ? recentOpponents : [],
    isSaving: saveAction.isBusy,
    discardPrompt,
    changeText: (field, text) =>
      setTexts(current => ({...current, [field]: text})),
    saveChanges: hasChanges ? saveAction.runAction : navigation.goBack,
    goBack: navigation.goBack,
  };
}

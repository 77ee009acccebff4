import type {MatchSetup, MatchState, Sport} from '@wristpoint/domain';
import {useEffect, useState} from 'react';

import {startPhoneMatch} from '../../features/phone-scoring/phoneMatchActions';
import {
  selectLastSport,
  selectOwnSideNames,
  selectPhoneMatch,
} from '../../features/phone-scoring/phoneScoringSlice';
import {useListRecentOpponentsQuery} from '../../features/matches/recentOpponentsQuery';
import {
  createSetupDraft,
  getSportDefaults,
  parseSetupDraft,
  type SetupChanges,
} from '../../features/phone-scoring/setupDraft';
import {selectDefaultFormats} from '../../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {type DiscardPrompt, useDiscardPrompt} from '../common/useDiscardPrompt';

interface NewMatchViewModel {
  /** Has the names as typed. */
  draft: MatchSetup;
  /** Has the names as they will be stored. */
  setup: MatchSetup;
  recentOpponents: string[];
  /** The phone match that a new one would replace. */
  runningMatch: MatchState | null;
  isReplacePromptVisible: boolean;
  isClosing: boolean;
  leavePrompt: DiscardPrompt;
  changeDraft: (changes: SetupChanges) => void;
  changeSport: (sport: Sport) => void;
  requestStart: () => void;
  startMatch: () => void;
  cancelStart: () => void;
  resumeMatch: () => void;
  goBack: () => void;
}

export function useNewMatchViewModel(): NewMatchViewModel {
  const translator = useTranslator();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const defaults = {
    lastSport: useAppSelector(selectLastSport),
    defaultFormats: useAppSelector(selectDefaultFormats),
    ownSideNames: useAppSelector(selectOwnSideNames),
  };
  const phoneMatch = useAppSelector(selectPhoneMatch);
  const {data: recentOpponents = []} = useListRecentOpponentsQuery(undefined);
  const [changes, setChanges] = useState<SetupChanges>({});
  const [step, setStep] = useState<'editing' | 'confirming' | 'closing'>(
    'editing',
  );

  const isClosing = step === 'closing';
  const draft = createSetupDraft(changes, defaults, translator);
  const setup = parseSetupDraft(draft, translator);
  const runningMatch =
    !isClosing && phoneMatch?.status === 'in_progress' ? phoneMatch : null;
  const hasTypedName = Boolean(changes.sideAName || changes.sideBName);
  const leavePrompt = useDiscardPrompt(hasTypedName && !isClosing);

  // Navigates after the render that disables `leavePrompt`.
  useEffect(() => {
    if (isClosing) {
      navigation.replace('PhoneScoring');
    }
  }, [isClosing, navigation]);

  function changeDraft(newChanges: SetupChanges): void {
    setChanges(current => ({...current, ...newChanges}));
  }

  function changeSport(sport: Sport): void {
    if (sport !== draft.sport) {
      changeDraft(getSportDefaults(sport, defaults));
    }
  }

  function startMatch(): void {
    dispatch(startPhoneMatch(setup));
    setStep('closing');
  }

  return {
    draft,
    setup,
    recentOpponents: draft.userSide === null ? [] : recentOpponents,
    runningMatch,
    isReplacePromptVisible: step === 'confirming',
    isClosing,
    leavePrompt,
    changeDraft,
    changeSport,
    requestStart: runningMatch ? () => setStep('confirming') : startMatch,
    startMatch,
    cancelStart: () => setStep('editing'),
    resumeMatch: () => setStep('closing'),
    goBack: navigation.goBack,
  };
}

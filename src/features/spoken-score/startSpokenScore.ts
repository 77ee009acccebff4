import {createAction} from '@reduxjs/toolkit';
import {MATCH_SOURCES, type MatchRecord} from '@wristpoint/domain';

import type {MatchChange} from '../../data/sqlite/upsertMatch';
import {selectLatestMatch} from '../matches/latestMatchesSlice';
import {matchesChanged} from '../matches/matchChanges';
import {selectTranslator} from '../settings/selectTranslator';
import {
  selectIsSpokenScoreEnabled,
  selectUserName,
  spokenScoreToggled,
} from '../settings/settingsSlice';
import type {RootState} from '../store/rootReducer';
import type {FeatureContext} from '../store/storeTypes';
import {type CallType, getCallType} from './callType';
import {formatCall} from './formatCall';

/** Dispatched at most once each time the spoken score is switched on. */
export const speechFailed = createAction('spokenScore/speechFailed');

interface Call {
  callType: CallType;
  match: MatchRecord;
}

export function startSpokenScore({
  store,
  services: {speech, crashReporter},
  backgroundTasks,
  startListening,
}: FeatureContext): void {
  let hasSpeechFailed = false;

  function handleSpeechError(error: unknown): void {
    if (!hasSpeechFailed) {
      hasSpeechFailed = true;
      crashReporter.reportError(error);
      store.dispatch(speechFailed());
    }
  }

  function speakCall({callType, match}: Call): void {
    const state = store.getState();
    const translator = selectTranslator(state);
    const text = formatCall(callType, match, selectUserName(state), translator);
    backgroundTasks.trackTask(
      speech.speakText(text, translator.language).catch(handleSpeechError),
    );
  }

  startListening({
    actionCreator: matchesChanged,
    effect: ({payload: changes}) => {
      const call =
        selectIsSpokenScoreEnabled(store.getState()) && findLastCall(changes);
      if (call) {
        speakCall(call);
      }
    },
  });

  startListening({
    actionCreator: spokenScoreToggled,
    effect: ({payload: isEnabled}) => {
      if (!isEnabled) {
        backgroundTasks.trackTask(
          speech.stopSpeaking().catch(handleSpeechError),
        );
        return;
      }
      hasSpeechFailed = false;
      // An immediate call lets the user set the volume before the next point.
      const match = selectLastUpdatedRunningMatch(store.getState());
      if (match) {
        speakCall({callType: 'score', match});
      }
    },
  });
}

/** Each call interrupts the previous one, so only the last of a transaction is spoken. */
function findLastCall(changes: MatchChange[]): Call | undefined {
  const calls = changes.flatMap(change => {
    const callType = getCallType(change, Date.now());
    return callType === null ? [] : [{callType, match: change.current}];
  });
  return calls.at(-1);
}

function selectLastUpdatedRunningMatch(
  state: RootState,
): MatchRecord | undefined {
  return MATCH_SOURCES.flatMap(source => selectLatestMatch(state, source) ?? [])
    .filter(match => match.status === 'in_progress')
    .sort((first, second) => first.updatedAt.localeCompare(second.updatedAt))
    .at(-1);
}

import {
  closeReplacedMatch,
  createSnapshot,
  getOutboxItemPath,
  isFinishedStatus,
  type MatchState,
  watchSettingsSchema,
} from '@wristpoint/domain';

import {
  createStoredObservable,
  type DeviceStorage,
} from '../common/deviceStorage';
import type {Observable} from '../common/observable';
import type {FakeWearableClient} from '../services/fakeWearableClient';
import {
  applyPhoneSettings,
  DEFAULT_PREFERENCES,
  type Preferences,
} from './preferences';

/** A function of `domain/match`, which returns `match` itself when it does not apply. */
export type MatchUpdate = (match: MatchState, nowMs: number) => MatchState;

/** The watch without its screens: the autosaved match, and its end of the Data Layer. */
export interface WatchDevice {
  /** The match that was started last, in any status. */
  match: Observable<MatchState | null>;
  /** The last finished match before `match`. */
  previousResult: Observable<MatchState | null>;
  preferences: Observable<Preferences>;
  /** Closes a running match first. */
  replaceMatch(match: MatchState): void;
  /** Returns the new revision, or null when `update` changed nothing. */
  updateMatch(update: MatchUpdate): MatchState | null;
  /** Removes the result at `uri` from the outbox, after the phone has deleted that data item. */
  acknowledgeDataItem(uri: string): void;
  /** Reads the phone's settings item, unless the watch is disconnected. */
  readPhoneSettings(): void;
}

export function createWatchDevice(
  storage: DeviceStorage,
  dataLayer: FakeWearableClient,
): WatchDevice {
  const match = createStoredObservable<MatchState | null>(
    storage,
    'watch:match',
    null,
  );
  const previousResult = createStoredObservable<MatchState | null>(
    storage,
    'watch:previousResult',
    null,
  );
  const preferences = createStoredObservable(
    storage,
    'watch:preferences',
    DEFAULT_PREFERENCES,
  );
  const outbox = createStoredObservable<MatchState[]>(
    storage,
    'watch:outbox',
    [],
  );

  function saveRevision(revision: MatchState): void {
    const otherResults = outbox
      .getValue()
      .filter(({matchId}) => matchId !== revision.matchId);
    const isRunning = revision.status === 'in_progress';
    outbox.setValue(isRunning ? otherResults : [...otherResults, revision]);
    match.setValue(revision);
    dataLayer.sendSnapshot(createSnapshot(revision));
  }

  function updateMatch(update: MatchUpdate): MatchState | null {
    const current = match.getValue();
    const revision = current && update(current, Date.now());
    if (revision === null || revision === current) {
      return null;
    }
    saveRevision(revision);
    return revision;
  }

  function replaceMatch(newMatch: MatchState): void {
    updateMatch(closeReplacedMatch);
    const replacedMatch = match.getValue();
    if (replacedMatch !== null && isFinishedStatus(replacedMatch.status)) {
      previousResult.setValue(replacedMatch);
    }
    saveRevision(newMatch);
  }

  function acknowledgeDataItem(uri: string): void {
    const pendingResults = outbox
      .getValue()
      .filter(
        ({matchId, seq}) => !uri.endsWith(getOutboxItemPath(matchId, seq)),
      );
    outbox.setValue(pendingResults);
  }

  async function readPhoneSettings(): Promise<void> {
    const isConnected = (await dataLayer.getConnectionState()) === 'connected';
    if (isConnected && dataLayer.settingsPayload !== null) {
      const settings = watchSettingsSchema.parse(
        JSON.parse(dataLayer.settingsPayload),
      );
      preferences.setValue(
        applyPhoneSettings(preferences.getValue(), settings),
      );
    }
  }

  /** The fake Data Layer loses its items on a reload. */
  function resendSnapshots(): void {
    const current = match.getValue();
    const runningMatches = current?.status === 'in_progress' ? [current] : [];
    for (const revision of [...outbox.getValue(), ...runningMatches]) {
      dataLayer.sendSnapshot(createSnapshot(revision));
    }
  }

  dataLayer.addConnectionListener(readPhoneSettings);
  resendSnapshots();

  return {
    match,
    previousResult,
    preferences,
    replaceMatch,
    updateMatch,
    acknowledgeDataItem,
    readPhoneSettings,
  };
}

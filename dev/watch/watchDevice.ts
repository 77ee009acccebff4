import {
  closeReplacedMatch,
  createSnapshot,
  getOutboxItemPath,
  isFinishedStatus,
  type MatchState,
  type WatchSettings,
  watchSettingsSchema,
} from '@wristpoint/domain';

import {
  createStoredObservable,
  type DeviceStorage,
} from '../common/deviceStorage';
import type {Observable} from '../common/observable';
import type {FakeWearableClient} from '../services/fakeWearableClient';

/** A function of `domain/match`, which returns `match` itself when it does not apply. */
export type MatchUpdate = (match: MatchState, nowMs: number) => MatchState;

/** The watch without its screens: the autosaved match, and its end of the Data Layer. */
export interface WatchDevice {
  /** The match that was started last, in any status. */
  match: Observable<MatchState | null>;
  /** The last finished match before `match`. */
  previousResult: Observable<MatchState | null>;
  /** Null until the phone has sent its settings. */
  phoneSettings: Observable<WatchSettings | null>;
  /** Closes a running match first. */
  replaceMatch(match: MatchState): void;
  updateMatch(update: MatchUpdate): void;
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
  const phoneSettings = createStoredObservable<WatchSettings | null>(
    storage,
    'watch:phoneSettings',
    null,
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

  function updateMatch(update: MatchUpdate): void {
    const current = match.getValue();
    const revision = current && update(current, Date.now());
    if (revision !== null && revision !== current) {
      saveRevision(revision);
    }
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
      phoneSettings.setValue(
        watchSettingsSchema.parse(JSON.parse(dataLayer.settingsPayload)),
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
    phoneSettings,
    replaceMatch,
    updateMatch,
    acknowledgeDataItem,
    readPhoneSettings,
  };
}

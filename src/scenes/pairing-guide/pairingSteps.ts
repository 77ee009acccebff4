import type {pairing} from '../../i18n/en/pairing';
import type {WatchConnectionState} from '../../features/watch-sync/watchSyncSlice';

type PairingStep = keyof typeof pairing.steps;

/** What the user does next in each connection state. */
export const PAIRING_STEPS: Record<WatchConnectionState, PairingStep[]> = {
  api_unavailable: ['installCompanion', 'pairWatch', 'openApp'],
  not_paired: ['enableBluetooth', 'pairWatch', 'openApp'],
  app_missing: ['openStore', 'installApp', 'startMatch'],
  disconnected: ['enableBluetooth', 'moveCloser', 'checkBattery'],
  connected: ['startMatch', 'scorePoint', 'undoPoint'],
};

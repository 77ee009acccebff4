import {discardMatch, scorePoint, sideSchema} from '@wristpoint/domain';

import {
  entitlementGranted,
  entitlementRevoked,
} from '../../src/features/premium/premiumSlice';
import type {AppRuntime} from '../../src/features/runtime/appRuntime';
import {DEV_PURCHASE_TOKEN} from '../backend/devPurchaseToken';
import {playSampleMatch, type SampleMatch} from '../scenarios/sampleMatch';
import {failCall, hangCall} from './faults';
import type {BrowserDevice} from './services/createBrowserDevice';

/** Controls a running phone. The preview page and Playwright find it at `window.phone`. */
export interface PhoneHandle extends BrowserDevice {
  runtime: AppRuntime;
  /** Assign it to a method of `services` to make that method reject. */
  failCall(): Promise<never>;
  /** Assign it to a method of `services` to make that method never settle. */
  hangCall(): Promise<never>;
  /** Sets both the store's record and the app's cached entitlement. */
  setPremium(isPremium: boolean): void;
  /** Puts `sample` on the watch, which sends it to the phone. */
  startWatchMatch(sample: SampleMatch, lastPointAtMs?: number): void;
  /** `pointWinners` lists the side of each point: "AAB". */
  scoreWatchPoints(pointWinners: string): void;
  discardWatchMatch(): void;
}

declare global {
  interface Window {
    phone?: PhoneHandle;
  }
}

export function createPhoneHandle(
  device: BrowserDevice,
  runtime: AppRuntime,
): PhoneHandle {
  const {conditions, watch} = device;

  return {
    ...device,
    runtime,
    failCall,
    hangCall,
    setPremium(isPremium) {
      const entitlement = {
        purchaseToken: DEV_PURCHASE_TOKEN,
        verifiedAt: new Date().toISOString(),
      };
      conditions.updateValue({
        ownership: isPremium ? 'purchased' : 'not_owned',
      });
      runtime.store.dispatch(
        isPremium ? entitlementGranted(entitlement) : entitlementRevoked(),
      );
    },
    startWatchMatch(sample, lastPointAtMs = Date.now()) {
      const matchId = crypto.randomUUID();
      watch.replaceMatch(playSampleMatch(sample, {matchId, lastPointAtMs}));
    },
    scoreWatchPoints(pointWinners) {
      for (const character of pointWinners) {
        const side = sideSchema.parse(character);
        watch.updateMatch((match, nowMs) => scorePoint(match, side, nowMs));
      }
    },
    discardWatchMatch: () => watch.updateMatch(discardMatch),
  };
}

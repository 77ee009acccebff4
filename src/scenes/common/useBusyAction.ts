import {useRef, useState} from 'react';

export interface BusyAction {
  isBusy: boolean;
  /** Does nothing while an earlier call is pending. */
  runAction: () => Promise<void>;
}

/** Tracks the progress of `action`, which must handle its own errors. */
export function useBusyAction(action: () => Promise<void>): BusyAction {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsBusy(true);
    try {
      await action();
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  }

  return {isBusy, runAction};
}

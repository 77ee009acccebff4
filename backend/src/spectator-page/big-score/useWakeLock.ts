import {useEffect} from 'preact/hooks';

/** Keeps the screen on while the component is mounted. */
export function useWakeLock(): void {
  useEffect(() => {
    let lockPromise = requestWakeLock();

    // The browser releases the lock whenever the page is hidden.
    function handleVisibilityChange(): void {
      if (!document.hidden) {
        lockPromise = requestWakeLock();
      }
    }

    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      void lockPromise.then(lock => lock?.release());
    };
  }, []);
}

/** Resolves to null without HTTPS, in an older browser, or when battery saver denies the lock. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch (error) {
    console.warn('The screen wake lock is unavailable', error);
    return null;
  }
}

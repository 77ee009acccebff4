import type {RefObject} from 'preact';
import {useLayoutEffect, useRef} from 'preact/hooks';

interface FullscreenDialog {
  dialogRef: RefObject<HTMLDialogElement | null>;
  /** The dialog's child, because the Fullscreen API rejects a dialog element. */
  contentRef: RefObject<HTMLDivElement | null>;
  closeDialog: () => Promise<void>;
}

/** Opens a modal dialog in full screen on mount, and closes it when the user leaves full screen. */
export function useFullscreenDialog(): FullscreenDialog {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const contentRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    function handleFullscreenChange(): void {
      if (document.fullscreenElement === null) {
        dialogRef.current?.close();
      }
    }

    dialogRef.current?.showModal();
    // Safari on iPhone has no Fullscreen API. There the dialog fills the viewport.
    if (document.fullscreenEnabled) {
      contentRef.current
        ?.requestFullscreen()
        .catch(error => console.warn('requestFullscreen was rejected', error));
    }
    document.addEventListener('fullscreenchange', handleFullscreenChange);
    return () =>
      document.removeEventListener('fullscreenchange', handleFullscreenChange);
  }, []);

  async function closeDialog(): Promise<void> {
    // The page is inert during full screen, so focus could not return to it.
    if (document.fullscreenElement) {
      await document.exitFullscreen();
    }
    dialogRef.current?.close();
  }

  return {dialogRef, contentRef, closeDialog};
}

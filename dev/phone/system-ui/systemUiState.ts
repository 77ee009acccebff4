import type {IconName} from '../../common/Icon';
import {createObservable, type Observable} from '../../common/observable';

const TOAST_DURATION_MS = 2000;

export interface Toast {
  icon: IconName;
  text: string;
}

export interface SharedContent {
  message?: string;
  file?: File;
}

export interface ShareRequest extends SharedContent {
  /** The object URL of `file`. */
  fileUrl?: string;
  closeSheet(): void;
}

/** What Android itself would draw over the app. */
export interface SystemUiState {
  toasts: Observable<Toast[]>;
  shareRequest: Observable<ShareRequest | null>;
  /** Replaces the visible toast that has the same icon. */
  showToast(icon: IconName, text: string): void;
  /** Resolves when the user closes the sheet. */
  openShareSheet(content: SharedContent): Promise<void>;
}

export function createSystemUiState(): SystemUiState {
  const toasts = createObservable<Toast[]>([]);
  const shareRequest = createObservable<ShareRequest | null>(null);

  return {
    toasts,
    shareRequest,
    showToast(icon, text) {
      const newToast = {icon, text};
      const otherToasts = toasts
        .getValue()
        .filter(toast => toast.icon !== icon);
      toasts.setValue([...otherToasts, newToast]);
      setTimeout(() => {
        toasts.setValue(toasts.getValue().filter(toast => toast !== newToast));
      }, TOAST_DURATION_MS);
    },
    openShareSheet: content =>
      new Promise(resolve => {
        shareRequest.setValue({
          ...content,
          fileUrl: content.file && URL.createObjectURL(content.file),
          closeSheet() {
            shareRequest.setValue(null);
            resolve();
          },
        });
      }),
  };
}

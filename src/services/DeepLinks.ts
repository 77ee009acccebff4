import type {Unsubscribe} from './Unsubscribe';

export interface DeepLinks {
  /** Resolves with the URL that launched the activity, or null. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
}

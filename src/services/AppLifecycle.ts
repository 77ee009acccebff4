import type {Unsubscribe} from './Unsubscribe';

export interface AppLifecycle {
  /** `listener` is called each time the app comes to the foreground. */
  addResumeListener(listener: () => void): Unsubscribe;
}

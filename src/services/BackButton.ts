import type {Unsubscribe} from './Unsubscribe';

/** The system's Back button or gesture. */
export interface BackButton {
  /** While `listener` is registered, it handles Back instead of the navigator. */
  addPressListener(listener: () => void): Unsubscribe;
}

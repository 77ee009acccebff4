import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

/**
 * Returns the height in dp that the keyboard covers above the bottom safe-area inset, or 0.
 * An edge-to-edge window is not resized for the keyboard, and KeyboardAvoidingView ignores
 * a keyboard that is already visible when it mounts.
 */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}

function getKeyboardHeight(): number {
  const metrics = Keyboard.isVisible() ? Keyboard.metrics() : undefined;
  return metrics?.height ?? 0;
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

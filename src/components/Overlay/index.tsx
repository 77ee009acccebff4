import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {styles} from './styles';

interface OverlayProps {
  isVisible: boolean;
  /** The accessibility label. */
  label: string;
  position: 'center' | 'bottom';
  /** Called for the system Back and for a tap outside the content. */
  onClose: () => void;
  children: ReactNode;
}

/** The modal window of sheets and dialogs. */
export function Overlay({
  isVisible,
  label,
  position,
  onClose,
  children,
}: OverlayProps): ReactElement | null {
  const isReducedMotion = useReducedMotion();

  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, styles[position]]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

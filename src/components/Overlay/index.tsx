import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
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

/** The modal window of sheets and dialogs. `children` may extend under the navigation bar. */
export function Overlay({
  isVisible,
  label,
  position,
  onClose,
  children,
}: OverlayProps): ReactElement | null {
  const isReducedMotion = useReducedMotion();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: keyboardHeight,
  };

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
      <View style={[styles.scrim, styles[position], safeAreaPadding]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {children}
      </View>
    </Modal>
  );
}

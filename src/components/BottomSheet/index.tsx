import type {ReactElement, ReactNode} from 'react';
import {Animated, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslator} from '../../i18n/TranslatorContext';
import {durationsMs} from '../../theme';
import {useChangeAnimation} from '../hooks/useChangeAnimation';
import {IconButton} from '../IconButton';
import {Overlay} from '../Overlay';
import {Text} from '../Text';
import {styles} from './styles';

const SLIDE_DISTANCE_DP = 96;

export interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetVisibility {
  title: string;
  /** Set to true for rows, which have their own padding. */
  isList?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  isList = false,
  children,
}: BottomSheetProps): ReactElement {
  const {translate} = useTranslator();
  const insets = useSafeAreaInsets();
  const translateY = useChangeAnimation(
    isVisible,
    durationsMs.overlay,
  ).interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE_DP, 0],
  });

  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      position="bottom"
      onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          {paddingBottom: insets.bottom, transform: [{translateY}]},
        ]}>
        <View style={styles.header}>
          <Text role="heading" preset="title" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={translate('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          style={styles.scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={isList ? styles.listContent : styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

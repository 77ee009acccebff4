import {type ReactElement, type ReactNode, useContext, useState} from 'react';
import {ScrollView, type StyleProp, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../../theme';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {SnackbarInset} from '../Snackbar';
import {Glow} from './Glow';
import {ScreenFocusContext} from './ScreenFocusContext';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {styles} from './styles';

export {ScreenFocusContext};

interface ScreenProps extends ScreenHeaderProps {
  /** Set to false when the body is a virtualized list or must fill the screen. */
  isScrollable?: boolean;
  /** Removes the limit of `sizes.maxContentWidth`. */
  isFullWidth?: boolean;
  /** Overrides the padding and gap of the body. */
  contentStyle?: StyleProp<ViewStyle>;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  isFullWidth = false,
  contentStyle,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useContext(ScreenFocusContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardHeight = useKeyboardHeight();
  const {isTab} = headerProps;

  const tabBarHeight = isTab ? sizes.tabBar : 0;
  const keyboardOverlap = Math.max(0, keyboardHeight - tabBarHeight);
  const snackbarInset =
    tabBarHeight + keyboardOverlap + (footer ? footerHeight : 0);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: (isTab ? 0 : insets.bottom) + keyboardOverlap,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <Glow />
      <View style={[styles.column, !isFullWidth && styles.limitedWidth]}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? (
          <View
            style={styles.footer}
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer}
          </View>
        ) : null}
      </View>
      {isFocused && <SnackbarInset bottom={snackbarInset} />}
    </View>
  );
}

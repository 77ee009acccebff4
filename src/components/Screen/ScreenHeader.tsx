import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslator} from '../../i18n/TranslatorContext';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {styles} from './styles';

export interface ScreenHeaderProps {
  /** An element, such as a search field, replaces the heading. */
  title?: string | ReactElement;
  /** A tab screen has a large title and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a close button. */
  onClose?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  isTab,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement | null {
  const {translate} = useTranslator();
  const hasNavigationButton = Boolean(onBack ?? onClose);

  if (!title && !hasNavigationButton && !actions) {
    return null;
  }
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={translate('common.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton
          icon="close"
          label={translate('common.close')}
          onPress={onClose}
        />
      )}
      <View style={[styles.fill, !hasNavigationButton && styles.leadingTitle]}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            preset={isTab ? 'display' : 'title'}
            numberOfLines={isTab ? 1 : 2}
            adjustsFontSizeToFit={isTab}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

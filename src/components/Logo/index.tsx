import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {useTranslator} from '../../i18n/TranslatorContext';
import {Text} from '../Text';
import {LogoShapes} from './LogoShapes';
import {styles} from './styles';

export {LogoShapes};

export function Logo({size}: {size: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <LogoShapes />
      </Svg>
    </View>
  );
}

/** The logo followed by the app name. */
export function Wordmark({
  size = 'regular',
}: {
  size?: 'small' | 'regular';
}): ReactElement {
  const {translate} = useTranslator();
  const isSmall = size === 'small';

  return (
    <View style={styles.wordmark}>
      <Logo size={isSmall ? 24 : 30} />
      <Text preset={isSmall ? 'body' : 'title'} style={styles.appName}>
        {translate('common.appName')}
      </Text>
    </View>
  );
}

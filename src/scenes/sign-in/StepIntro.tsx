import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useIsShortScreen} from '../../components/hooks/useIsShortScreen';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {styles} from './styles';

interface StepIntroProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** A short screen omits the icon, so that the field fits above the keyboard. */
export function StepIntro({
  icon,
  title,
  children,
}: StepIntroProps): ReactElement {
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.intro}>
      {!isShortScreen && <IconTile icon={icon} size="large" />}
      <Text role="heading" preset="display">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface TabBarItem {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

interface TabBarProps {
  items: TabBarItem[];
}

export function TabBar({items}: TabBarProps): ReactElement {
  const {bottom, left, right} = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: bottom, paddingLeft: left, paddingRight: right},
      ]}>
      {items.map(({icon, label, isSelected, onPress}) => (
        <Touchable
          key={icon}
          role="tab"
          aria-label={label}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.tab}>
          <View
            style={[styles.indicator, isSelected && styles.selectedIndicator]}>
            <Icon
              name={icon}
              color={isSelected ? 'accentText' : 'textSecondary'}
            />
          </View>
          <Text
            preset="captionStrong"
            color={isSelected ? 'text' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

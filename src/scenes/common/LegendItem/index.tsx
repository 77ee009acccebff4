import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {type ColorName, colors} from '../../../theme';
import {styles} from './styles';

interface LegendItemProps {
  color: ColorName;
  label: string;
}

export function LegendItem({color, label}: LegendItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <View style={[styles.marker, {backgroundColor: colors[color]}]} />
      <Text preset="caption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

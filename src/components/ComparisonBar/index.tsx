import {type BySide, SIDES} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslator} from '../../i18n/TranslatorContext';
import {colors} from '../../theme';
import {Text} from '../Text';
import {styles} from './styles';

interface ComparisonBarProps {
  label: string;
  /** The bar is divided in the ratio of these values. */
  values: BySide<number>;
  /** Displayed instead of `values`, such as "64%" or "3/7". */
  valueTexts?: BySide<string>;
}

export function ComparisonBar({
  label,
  values,
  valueTexts,
}: ComparisonBarProps): ReactElement {
  const {translate} = useTranslator();
  const displayedValues = valueTexts ?? values;
  const sidesWithValue = SIDES.filter(side => values[side] > 0);
  const total = values.A + values.B;

  return (
    <View
      accessible
      role="group"
      aria-label={translate('score.accessibility.comparison', {
        label,
        ...displayedValues,
      })}
      style={styles.container}>
      <View style={styles.texts}>
        <Text preset="labelStrong" style={styles.value}>
          {displayedValues.A}
        </Text>
        <Text
          preset="label"
          color="textSecondary"
          align="center"
          style={styles.label}>
          {label}
        </Text>
        <Text preset="labelStrong" align="right" style={styles.value}>
          {displayedValues.B}
        </Text>
      </View>
      <View style={[styles.bar, total === 0 && styles.emptyBar]}>
        {sidesWithValue.map(side => (
          <View
            key={side}
            style={[
              styles.segment,
              {
                flexGrow: values[side] / total,
                backgroundColor: colors[`side${side}`],
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

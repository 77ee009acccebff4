import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

/** Lays out buttons side by side with equal widths. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

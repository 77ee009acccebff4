import type {ReactElement} from 'react';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {styles} from './styles';

interface TextLinkProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function TextLink({
  label,
  isDisabled,
  onPress,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}>
      <Text
        preset={isDisabled ? 'label' : 'labelStrong'}
        color={isDisabled ? 'textSecondary' : 'accentText'}>
        {label}
      </Text>
    </Touchable>
  );
}

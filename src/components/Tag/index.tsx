import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {type ColorName, colors} from '../../theme';
import {Text} from '../Text';
import {EDGE_WIDTH, styles, TAG_HEIGHT} from './styles';

export type TagTone = 'accent' | 'gold' | 'win' | 'neutral';

export interface TagProps {
  label: string;
  tone: TagTone;
}

const LABEL_COLORS: Record<TagTone, ColorName> = {
  accent: 'text',
  gold: 'textInverse',
  win: 'textInverse',
  neutral: 'text',
};

/** Rounded edges skewed by -16°. Android does not render `skewX` transforms correctly. */
const EDGE_PATHS = {
  leftEdge: 'M12 0H10.3Q6.3 0 5.2 3.8L1.1 18.2Q0 22 4 22H12Z',
  rightEdge: 'M0 22H1.7Q5.7 22 6.8 18.2L10.9 3.8Q12 0 8 0H0Z',
};

export function Tag({label, tone}: TagProps): ReactElement {
  return (
    <View style={styles.tag}>
      <TagEdge edge="leftEdge" tone={tone} />
      <View style={[styles.center, {backgroundColor: colors[tone]}]} />
      <TagEdge edge="rightEdge" tone={tone} />
      <Text
        preset="overline"
        color={LABEL_COLORS[tone]}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function TagEdge({
  edge,
  tone,
}: {
  edge: keyof typeof EDGE_PATHS;
  tone: TagTone;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.edge, styles[edge]]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${EDGE_WIDTH} ${TAG_HEIGHT}`}
        preserveAspectRatio="none">
        <Path d={EDGE_PATHS[edge]} fill={colors[tone]} />
      </Svg>
    </View>
  );
}

import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {CourtShapes} from './CourtShapes';
import {ErrorShapes} from './ErrorShapes';
import {HistoryShapes} from './HistoryShapes';
import {OfflineShapes} from './OfflineShapes';
import {PairingShapes} from './PairingShapes';
import {SearchShapes} from './SearchShapes';
import {StatsShapes} from './StatsShapes';
import {styles, VIEW_BOX_WIDTH} from './styles';

const ILLUSTRATIONS = {
  court: {height: 186, shapes: <CourtShapes />},
  history: {height: 200, shapes: <HistoryShapes />},
  stats: {height: 160, shapes: <StatsShapes />},
  search: {height: 140, shapes: <SearchShapes />},
  error: {height: 140, shapes: <ErrorShapes />},
  offline: {height: 140, shapes: <OfflineShapes />},
  watchConnected: {height: 96, shapes: <PairingShapes isConnected />},
  watchDisconnected: {
    height: 96,
    shapes: <PairingShapes isConnected={false} />,
  },
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** A decorative drawing that scales down to the width of its parent. */
export const Illustration = memo(function Illustration({
  name,
}: {
  name: IllustrationName;
}): ReactElement {
  const {height, shapes} = ILLUSTRATIONS[name];

  return (
    <View aria-hidden style={styles.frame}>
      {/* On one view, Yoga would apply aspectRatio to the width before maxWidth. */}
      <View style={{aspectRatio: VIEW_BOX_WIDTH / height}}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}>
          {shapes}
        </Svg>
      </View>
    </View>
  );
});

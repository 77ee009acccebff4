import {type ReactElement, useState} from 'react';

import {getMatchRoute} from '../watch/useWatchNavigation';
import {useWatchViewModel} from '../watch/useWatchViewModel';
import {Watch} from '../watch/Watch';
import type {WatchDevice} from '../watch/watchDevice';
import {ActionButton} from './controls/ActionButton';
import {SegmentedControl} from './controls/SegmentedControl';

const DIAMETERS_DP = {small: 192, large: 227};
const SIZE_LABELS = {small: 'Small', large: 'Large'};

interface WatchPanelProps {
  device: WatchDevice;
  /** True starts on the screen of the stored match. False starts on the home screen, as a restart does. */
  isMatchOpen: boolean;
}

export function WatchPanel({
  device,
  isMatchOpen,
}: WatchPanelProps): ReactElement {
  const [size, setSize] = useState<keyof typeof DIAMETERS_DP>('large');
  const [isAmbient, setIsAmbient] = useState(false);
  const watch = useWatchViewModel(
    device,
    isMatchOpen ? getMatchRoute(device.match.getValue()) : 'home',
  );

  return (
    <section className="panel">
      <header>
        <h2>Watch</h2>
        <SegmentedControl
          label="Watch size"
          labels={SIZE_LABELS}
          value={size}
          onChange={setSize}
        />
      </header>
      <div className="watch-stage" data-testid="watch">
        <Watch
          watch={watch}
          diameterDp={DIAMETERS_DP[size]}
          isAmbient={isAmbient}
          onWake={() => setIsAmbient(false)}
        />
      </div>
      <div className="actions">
        <ActionButton
          icon="gesture-swipe-right"
          label="Back"
          isDisabled={isAmbient || watch.route === 'home'}
          onClick={watch.goBack}
        />
        <ActionButton
          icon="gesture-swipe-left"
          label="Menu"
          isDisabled={isAmbient || watch.route !== 'scoreboard'}
          onClick={() => watch.openRoute('menu')}
        />
        <ActionButton
          icon={isAmbient ? 'white-balance-sunny' : 'weather-night'}
          label={isAmbient ? 'Wake' : 'Ambient'}
          onClick={() => setIsAmbient(!isAmbient)}
        />
      </div>
      <p className="note">
        Score with a half of the screen, a side button or the crown (mouse
        wheel). Hold to undo. Swipe left for the menu.
      </p>
    </section>
  );
}

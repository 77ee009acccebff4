import {type ReactElement, useState} from 'react';

import {Wordmark} from '../common/Wordmark';
import type {PhoneHandle} from '../phone/phoneHandle';
import type {ScenarioName} from '../scenarios/scenarios';
import {ControlPanel} from './controls/ControlPanel';
import {SegmentedControl} from './controls/SegmentedControl';
import {PhoneFrame} from './PhoneFrame';
import {WatchPanel} from './WatchPanel';
import {WidgetPanel} from './WidgetPanel';

/** A phone-sized window shows one pane at a time. */
const PANE_LABELS = {watch: 'Watch', phone: 'Phone', controls: 'Controls'};

export function PreviewPage({
  initialQuery,
}: {
  initialQuery: URLSearchParams;
}): ReactElement {
  const [visiblePane, setVisiblePane] =
    useState<keyof typeof PANE_LABELS>('phone');
  const [launch, setLaunch] = useState({index: 0, query: initialQuery});
  const [phone, setPhone] = useState<PhoneHandle>();

  function loadScenario(scenario: ScenarioName): void {
    const query = new URLSearchParams(location.search);
    query.set('scenario', scenario);
    setPhone(undefined);
    setLaunch({index: launch.index + 1, query});
    setVisiblePane('phone');
  }

  return (
    <main className="preview">
      <nav>
        <SegmentedControl
          label="View"
          labels={PANE_LABELS}
          value={visiblePane}
          onChange={setVisiblePane}
        />
      </nav>
      <div className="pane" data-visible={visiblePane === 'watch'}>
        <h1>
          <Wordmark />
          <span className="tag crimson">Preview</span>
        </h1>
        {phone && (
          <WatchPanel
            device={phone.watch}
            isMatchOpen={launch.query.has('scenario')}
          />
        )}
        {phone && (
          <WidgetPanel
            phone={phone}
            onOpenApp={() => setVisiblePane('phone')}
          />
        )}
      </div>
      <div className="pane phone-pane" data-visible={visiblePane === 'phone'}>
        <PhoneFrame
          key={launch.index}
          query={launch.query}
          onReady={setPhone}
        />
      </div>
      <div className="pane" data-visible={visiblePane === 'controls'}>
        <ControlPanel phone={phone} onLoadScenario={loadScenario} />
      </div>
    </main>
  );
}

import type {ReactElement} from 'react';

import type {WatchConnectionState} from '../../../src/services/WearableClient';
import {useObservable} from '../../common/observable';
import type {DatabaseMode} from '../../phone/conditions';
import type {PhoneHandle} from '../../phone/phoneHandle';
import {ControlGroup, SelectRow, ToggleRow} from './ControlRows';

const CONNECTION_LABELS: Record<WatchConnectionState, string> = {
  connected: 'Connected',
  disconnected: 'Disconnected',
  app_missing: 'Watch app missing',
  not_paired: 'No paired watch',
  api_unavailable: 'No Wear API',
};

const DATABASE_LABELS: Record<DatabaseMode, string> = {
  working: 'Working',
  failing: 'Failing',
  hanging: 'Not responding',
};

export function DeviceControls({phone}: {phone: PhoneHandle}): ReactElement {
  const conditions = useObservable(phone.conditions);
  const {updateValue} = phone.conditions;

  return (
    <ControlGroup title="Phone">
      <ToggleRow
        icon="bluetooth"
        label="Watch link"
        isOn={conditions.connectionState === 'connected'}
        onChange={isOn =>
          updateValue({connectionState: isOn ? 'connected' : 'disconnected'})
        }
      />
      <SelectRow
        icon="watch"
        label="Watch state"
        labels={CONNECTION_LABELS}
        value={conditions.connectionState}
        onChange={connectionState => updateValue({connectionState})}
      />
      <ToggleRow
        icon="wifi"
        label="Network"
        isOn={conditions.isOnline}
        onChange={isOnline => updateValue({isOnline})}
      />
      <SelectRow
        icon="database-outline"
        label="Database"
        labels={DATABASE_LABELS}
        value={conditions.databaseMode}
        onChange={databaseMode => updateValue({databaseMode})}
      />
    </ControlGroup>
  );
}

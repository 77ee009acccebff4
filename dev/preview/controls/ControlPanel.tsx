import type {ReactElement} from 'react';

import {Icon} from '../../common/Icon';
import type {PhoneHandle} from '../../phone/phoneHandle';
import {
  isScenarioName,
  type ScenarioName,
  SCENARIOS,
} from '../../scenarios/scenarios';
import {ActionButton} from './ActionButton';
import {BillingControls} from './BillingControls';
import {ControlGroup} from './ControlRows';
import {DeviceControls} from './DeviceControls';
import {SpectatorControls} from './SpectatorControls';

interface ControlPanelProps {
  /** Undefined while the phone loads. */
  phone: PhoneHandle | undefined;
  onLoadScenario: (scenario: ScenarioName) => void;
}

export function ControlPanel({
  phone,
  onLoadScenario,
}: ControlPanelProps): ReactElement {
  return (
    <>
      <ControlGroup title="Data">
        <label className="control-row">
          <Icon name="playlist-play" />
          Scenario
          <select
            value=""
            onChange={({target: {value}}) =>
              isScenarioName(value) && onLoadScenario(value)
            }>
            <option value="" hidden>
              Choose…
            </option>
            {Object.entries(SCENARIOS).map(([name, {label}]) => (
              <option key={name} value={name}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <div className="actions">
          <ActionButton
            icon="calendar-month"
            label="Sample season"
            onClick={() => onLoadScenario('season')}
          />
          <ActionButton
            icon="restore"
            label="Fresh install"
            onClick={() => onLoadScenario('fresh')}
          />
        </div>
      </ControlGroup>
      {phone && (
        <>
          <DeviceControls phone={phone} />
          <BillingControls phone={phone} />
          <SpectatorControls phone={phone} />
        </>
      )}
    </>
  );
}

import type {ReactElement} from 'react';

import {useObservable} from '../../common/observable';
import type {Conditions} from '../../phone/conditions';
import type {PhoneHandle} from '../../phone/phoneHandle';
import {ActionButton} from './ActionButton';
import {ControlGroup, SelectRow, ToggleRow} from './ControlRows';

const BUY_STATUS_LABELS: Record<Conditions['buyStatus'], string> = {
  purchased: 'Succeeds',
  pending: 'Stays pending',
  cancelled: 'Is cancelled',
  error: 'Fails',
};

export function BillingControls({phone}: {phone: PhoneHandle}): ReactElement {
  const conditions = useObservable(phone.conditions);
  const {updateValue} = phone.conditions;
  const {appLifecycle, billing} = phone.services;

  /** Google Play sends no event for a refund. The app finds it when it next resumes. */
  function refundPurchase(): void {
    updateValue({ownership: 'not_owned'});
    appLifecycle.resumeApp();
  }

  return (
    <ControlGroup title="Google Play">
      <ToggleRow
        icon="storefront-outline"
        label="Store available"
        isOn={conditions.isStoreAvailable}
        onChange={isStoreAvailable => updateValue({isStoreAvailable})}
      />
      <SelectRow
        icon="crown-outline"
        label="Next purchase"
        labels={BUY_STATUS_LABELS}
        value={conditions.buyStatus}
        onChange={buyStatus => updateValue({buyStatus})}
      />
      <div className="actions">
        <ActionButton
          icon="check"
          label="Complete pending"
          isDisabled={conditions.ownership !== 'pending'}
          onClick={billing.completePendingPurchase}
        />
        <ActionButton
          icon="cash-refund"
          label="Refund"
          isDisabled={conditions.ownership === 'not_owned'}
          onClick={refundPurchase}
        />
      </div>
    </ControlGroup>
  );
}

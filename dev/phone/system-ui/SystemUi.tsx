import './systemUi.css';

import type {ReactElement} from 'react';

import {Clock} from '../../common/Clock';
import {Icon} from '../../common/Icon';
import {useObservable} from '../../common/observable';
import type {ConditionStore} from '../conditions';
import {ShareDialog} from './ShareDialog';
import type {SystemUiState} from './systemUiState';

interface SystemUiProps {
  state: SystemUiState;
  conditions: ConditionStore;
}

export function SystemUi({state, conditions}: SystemUiProps): ReactElement {
  const {isOnline} = useObservable(conditions);
  const toasts = useObservable(state.toasts);
  const shareRequest = useObservable(state.shareRequest);

  return (
    <>
      <div className="status-bar" aria-hidden>
        <Clock />
        <Icon name={isOnline ? 'wifi' : 'airplane'} />
        <Icon name="battery-80" />
      </div>
      <div className="gesture-bar" />
      <div className="toasts">
        {toasts.map(({icon, text}) => (
          <p key={icon}>
            <Icon name={icon} />
            {text}
          </p>
        ))}
      </div>
      {shareRequest && <ShareDialog request={shareRequest} />}
    </>
  );
}

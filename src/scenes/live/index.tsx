import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {useTranslator} from '../../i18n/TranslatorContext';
import {ShareResultButton} from '../common/ShareResultButton';
import {ConnectionChip} from './ConnectionChip';
import {FinishedMatch} from './FinishedMatch';
import {NoMatch} from './NoMatch';
import {RunningMatch} from './RunningMatch';
import {RunningMatchFooter} from './RunningMatchFooter';
import {useLiveViewModel} from './useLiveViewModel';
import {WatchBanners} from './WatchBanners';

export function LiveScene(): ReactElement {
  const viewModel = useLiveViewModel();

  switch (viewModel.kind) {
    case 'idle':
      return (
        <LiveScreen>
          <NoMatch latestResult={viewModel.latestResult} />
        </LiveScreen>
      );
    case 'running':
      return (
        <LiveScreen footer={<RunningMatchFooter {...viewModel} />}>
          <RunningMatch {...viewModel} />
        </LiveScreen>
      );
    case 'finished':
      return (
        <LiveScreen footer={<ShareResultButton match={viewModel.match} />}>
          <FinishedMatch match={viewModel.match} />
        </LiveScreen>
      );
  }
}

interface LiveScreenProps {
  footer?: ReactElement;
  children: ReactElement;
}

function LiveScreen({footer, children}: LiveScreenProps): ReactElement {
  const {translate} = useTranslator();

  return (
    <Screen
      isTab
      title={translate('common.tabs.live')}
      actions={<ConnectionChip />}
      footer={footer}>
      <WatchBanners />
      {children}
    </Screen>
  );
}

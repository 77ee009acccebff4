import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useTranslator} from '../../i18n/TranslatorContext';

interface CrashSceneProps {
  onRestart: () => void;
}

export function CrashScene({onRestart}: CrashSceneProps): ReactElement {
  const {translate} = useTranslator();

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={translate('common.errorTitle')}
        message={translate('startup.crashMessage')}
        action={{
          label: translate('startup.restart'),
          icon: 'restart',
          onPress: onRestart,
        }}
      />
    </Screen>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';

import {ErrorState} from '../../components/ErrorState';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import type {AppRuntime} from '../../features/runtime/appRuntime';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';
import {useStartupViewModel} from './useStartupViewModel';

const LOGO_SIZE_DP = 96;

interface StartupSceneProps {
  runtime: AppRuntime;
  /** Rendered once the settings and the database are open. */
  children: ReactNode;
}

export function StartupScene({
  runtime,
  children,
}: StartupSceneProps): ReactNode {
  const {translate} = useTranslator();
  const {status, retryStartup} = useStartupViewModel(runtime);

  switch (status) {
    case 'starting':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={translate('common.loading')}
          style={styles.splash}>
          <Logo size={LOGO_SIZE_DP} />
        </View>
      );
    case 'failed':
      return (
        <Screen>
          <ErrorState
            title={translate('startup.failedTitle')}
            message={translate('startup.failedMessage')}
            onRetry={retryStartup}
          />
        </Screen>
      );
    case 'ready':
      return children;
  }
}

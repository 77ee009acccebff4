import {useEffect, useState} from 'react';

import type {AppRuntime} from '../../features/runtime/appRuntime';

type StartupStatus = 'starting' | 'ready' | 'failed';

interface StartupViewModel {
  status: StartupStatus;
  retryStartup: () => void;
}

export function useStartupViewModel(runtime: AppRuntime): StartupViewModel {
  const [status, setStatus] = useState<StartupStatus>('starting');

  useEffect(() => {
    if (status !== 'starting') {
      return;
    }
    runtime.ensureStarted().then(
      () => setStatus('ready'),
      error => {
        runtime.services.crashReporter.reportError(error);
        setStatus('failed');
      },
    );
  }, [runtime, status]);

  return {status, retryStartup: () => setStatus('starting')};
}

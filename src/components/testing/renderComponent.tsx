import {render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {SnackbarProvider} from '../Snackbar';

export const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 24, right: 0, bottom: 16, left: 0},
};

function Providers({children}) {
  return (
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <SnackbarProvider>{children}</SnackbarProvider>
    </SafeAreaProvider>
  );
}

export function renderComponent(element) {
  return render(element, {wrapper: Providers});
}

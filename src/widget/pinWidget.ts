import type {AppThunk} from '../features/store/storeTypes';

/** Opens the launcher's prompt to add the widget. Resolves with false when it does not open. */
export function pinWidget(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {services}) =>
    services.widgetHost.requestPinWidget().catch(error => {
      services.crashReporter.reportError(error);
      return false;
    });
}

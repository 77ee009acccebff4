import {registerWidgetTaskHandler} from 'react-native-android-widget';

const REFRESH_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

/** Registers the launcher's headless task, which ends when `refreshWidget` resolves. */
export function registerWidgetTask(refreshWidget: () => Promise<void>): void {
  registerWidgetTaskHandler(async ({widgetAction}) => {
    if (REFRESH_ACTIONS.includes(widgetAction)) {
      await refreshWidget();
    }
  });
}

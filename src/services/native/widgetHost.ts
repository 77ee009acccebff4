import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import type {WidgetHost} from '../WidgetHost';

/** The simple name of the Kotlin widget provider class. */
const WIDGET_NAME = 'ResultsWidget';

export const widgetHost: WidgetHost = {
  // `requestWidgetUpdate` does not await rendering, so a headless task could end first.
  async updateWidgets(renderWidget) {
    for (const {widgetId} of await getWidgetInfo(WIDGET_NAME)) {
      await requestWidgetUpdateById({
        widgetName: WIDGET_NAME,
        widgetId,
        renderWidget: ({width, height}) =>
          renderWidget({widthDp: width, heightDp: height}),
      });
    }
  },
  requestPinWidget: () => requestPinWidget({widgetName: WIDGET_NAME}),
};

import type {JSX} from 'react';

export interface WidgetSize {
  widthDp: number;
  heightDp: number;
}

/** The launcher that hosts the results widget. */
export interface WidgetHost {
  /** Calls `renderWidget` for each widget on the home screen and draws the result. */
  updateWidgets(renderWidget: (size: WidgetSize) => JSX.Element): Promise<void>;
  /** Shows the launcher's prompt to add the widget. Resolves with false if it has none. */
  requestPinWidget(): Promise<boolean>;
}

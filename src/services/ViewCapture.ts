import type {RefObject} from 'react';
import type {View} from 'react-native';

export interface ViewCapture {
  /** Renders a view with `collapsable={false}` to a PNG file and resolves with its URI. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}

import type {MatchSummary} from '@wristpoint/domain';
import type {RefObject} from 'react';
import type {View} from 'react-native';

import {selectTranslator} from '../settings/selectTranslator';
import {selectUserName} from '../settings/settingsSlice';
import type {AppThunk} from '../store/storeTypes';
import {formatResultSummary} from './formatResultSummary';

/** Shares a capture of `imageRef` with the text summary, or the text alone if the capture fails. */
export function shareResult(
  match: MatchSummary,
  imageRef: RefObject<View | null>,
): AppThunk {
  return async (_dispatch, getState, {services}) => {
    const {crashReporter, shareSheet, viewCapture} = services;
    const message = formatResultSummary(
      match,
      selectUserName(getState()),
      selectTranslator(getState()),
    );

    let uri: string;
    try {
      uri = await viewCapture.captureView(imageRef);
    } catch (error) {
      crashReporter.reportError(error);
      return shareSheet.shareText(message);
    }
    return shareSheet.shareFile({uri, mimeType: 'image/png', message});
  };
}

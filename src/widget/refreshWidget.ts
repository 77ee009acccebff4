import {createElement} from 'react';

import {listLatestResults} from '../data/sqlite/historyRepository';
import {selectTranslator} from '../features/settings/selectTranslator';
import type {AppThunk} from '../features/store/storeTypes';
import {ResultsWidget} from './ResultsWidget';
import {WIDGET_ROW_COUNT} from './widgetRows';

export function refreshWidget(): AppThunk {
  return async (_dispatch, getState, {database, services}) => {
    const results = await listLatestResults(database, WIDGET_ROW_COUNT);
    const translator = selectTranslator(getState());
    await services.widgetHost.updateWidgets(size =>
      createElement(ResultsWidget, {results, size, translator}),
    );
  };
}

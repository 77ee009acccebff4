import type {ReactElement} from 'react';

import {useHasResultsQuery} from '../../features/history/historyApi';
import {EmptyHistory} from './EmptyHistory';
import {FilteredHistory} from './FilteredHistory';

export function HistoryScene(): ReactElement {
  const {data: hasResults} = useHasResultsQuery(undefined);

  return hasResults === false ? <EmptyHistory /> : <FilteredHistory />;
}

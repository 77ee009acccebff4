import {selectAccessRules} from '../premium/accessRules';
import {useAppSelector} from '../store/hooks';
import {useCountResultsQuery} from './historyApi';

/** Returns how many results are beyond the free limit, or 0 until they are counted. */
export function useHiddenMatchCount(): number {
  const {historyLimit} = useAppSelector(selectAccessRules);
  const {data: resultCount = 0} = useCountResultsQuery(undefined, {
    skip: historyLimit === null,
  });
  return historyLimit === null ? 0 : Math.max(0, resultCount - historyLimit);
}

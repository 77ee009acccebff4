import {useLookUpMatchQuery} from '../../features/history/historyApi';
import type {MatchLookup} from '../../features/history/lookUpMatch';
import {selectAccessRules} from '../../features/premium/accessRules';
import {useAppSelector} from '../../features/store/hooks';

export type StoredMatchState =
  MatchLookup | {kind: 'loading'} | {kind: 'failed'; retryLoading: () => void};

export function useStoredMatch(matchId: string): StoredMatchState {
  const {historyLimit} = useAppSelector(selectAccessRules);
  const {currentData, isError, refetch} = useLookUpMatchQuery({
    matchId,
    historyLimit,
  });

  if (currentData !== undefined) {
    return currentData;
  }
  return isError ? {kind: 'failed', retryLoading: refetch} : {kind: 'loading'};
}

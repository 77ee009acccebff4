import {getOpponentKey, type HeadToHead} from '@wristpoint/domain';

import {selectAccessRules} from '../../features/premium/accessRules';
import {useReadHeadToHeadQuery} from '../../features/statistics/statisticsApi';
import {useAppSelector} from '../../features/store/hooks';
import {useAppNavigation} from '../../navigation/routes';
import {
  type MatchListModel,
  useMatchList,
} from '../common/MatchList/useMatchList';

interface OpponentMatchesViewModel {
  /** True when Premium was revoked after the screen opened. */
  isLocked: boolean;
  headToHead: HeadToHead | null;
  list: MatchListModel;
  goBack: () => void;
}

export function useOpponentMatchesViewModel(
  opponentName: string,
): OpponentMatchesViewModel {
  const navigation = useAppNavigation();
  const {canViewStats, historyLimit} = useAppSelector(selectAccessRules);
  const opponentKey = getOpponentKey(opponentName);
  const {data: headToHead = null} = useReadHeadToHeadQuery(opponentKey);
  const list = useMatchList({historyLimit, opponentKey});

  return {isLocked: !canViewStats, headToHead, list, goBack: navigation.goBack};
}

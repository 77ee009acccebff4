import type {MatchRecord, SideNames} from '@wristpoint/domain';

import {formatSharedSideNames} from '../../i18n/sideNames';
import {selectTranslator} from '../settings/selectTranslator';
import {selectUserName} from '../settings/settingsSlice';
import type {RootState} from '../store/rootReducer';

/** Returns the names that spectators of `match` should see. */
export function selectSharedNames(
  state: RootState,
  match: MatchRecord,
): SideNames {
  return formatSharedSideNames(
    match,
    selectUserName(state),
    selectTranslator(state),
  );
}

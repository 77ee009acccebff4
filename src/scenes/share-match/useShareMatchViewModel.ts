import type {MatchRecord, MatchSource} from '@wristpoint/domain';
import {useEffect, useEffectEvent, useState} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {selectIsSignedIn} from '../../features/account/accountSlice';
import {selectLatestMatch} from '../../features/matches/latestMatchesSlice';
import {selectAccessRules} from '../../features/premium/accessRules';
import {
  selectMatchShare,
  type Share,
} from '../../features/spectator/sharingSlice';
import {startSharing} from '../../features/spectator/startSharing';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {ApiFailure} from '../../services/api/apiResult';

export type InactiveShareViewModel =
  | {kind: 'noMatch'}
  | {kind: 'starting'}
  | {kind: 'failed'; failure: ApiFailure; requestStart: () => void}
  | {kind: 'stopped'; isStopPending: boolean; requestStart: () => void};

type ShareMatchViewModel =
  | {kind: 'sharing'; match: MatchRecord; share: Share}
  | {kind: 'premiumRequired'}
  | {kind: 'signInRequired'}
  | InactiveShareViewModel;

/** A `pending` request waits for Premium and sign-in, and then runs. */
type StartRequest =
  {kind: 'pending'} | {kind: 'done'} | {kind: 'failed'; failure: ApiFailure};

/** Opening the screen requests one share. After that, only the user requests another. */
export function useShareMatchViewModel(
  source: MatchSource,
): ShareMatchViewModel {
  const {translate} = useTranslator();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const match = useAppSelector(state => selectLatestMatch(state, source));
  const share = useAppSelector(state =>
    match === null ? undefined : selectMatchShare(state, match.id),
  );
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const {canShareWithSpectators} = useAppSelector(selectAccessRules);
  const hasShare = share !== undefined && !share.isStopRequested;
  const isSharing = hasShare && isSignedIn;
  const [request, setRequest] = useState<StartRequest>({
    kind: isSharing ? 'done' : 'pending',
  });

  const runStartRequest = useEffectEvent(async () => {
    if (match?.status !== 'in_progress') {
      setRequest({kind: 'done'});
      return;
    }
    const result = await dispatch(startSharing(match));
    if (result.kind === 'ok') {
      setRequest({kind: 'done'});
    } else if (result.kind === 'not_purchased') {
      showSnackbar({message: translate('sharing.notPurchased')});
    } else if (result.kind !== 'unauthorized') {
      setRequest({kind: 'failed', failure: result});
    }
  });

  const canStart =
    request.kind === 'pending' && canShareWithSpectators && isSignedIn;
  useEffect(() => {
    if (canStart) {
      runStartRequest();
    }
  }, [canStart]);

  function requestStart(): void {
    setRequest({kind: 'pending'});
  }

  if (match !== null && isSharing) {
    return {kind: 'sharing', match, share};
  }
  if (match?.status !== 'in_progress' && !hasShare) {
    return {kind: 'noMatch'};
  }
  if (!canShareWithSpectators) {
    return {kind: 'premiumRequired'};
  }
  if (!isSignedIn) {
    return {kind: 'signInRequired'};
  }
  switch (request.kind) {
    case 'pending':
      return {kind: 'starting'};
    case 'failed':
      return {kind: 'failed', failure: request.failure, requestStart};
    case 'done':
      return {
        kind: 'stopped',
        isStopPending: share?.isRetrying ?? false,
        requestStart,
      };
  }
}

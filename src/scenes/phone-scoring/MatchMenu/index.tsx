import type {MatchState} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {BottomSheet} from '../../../components/BottomSheet';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {EndMatchSheet} from '../../../components/EndMatchSheet';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {MenuRows} from './MenuRows';
import {useMatchMenuViewModel} from './useMatchMenuViewModel';

interface MatchMenuProps {
  match: MatchState;
  durationText: string;
  onClose: () => void;
}

/** Open while mounted. */
export function MatchMenu({
  match,
  durationText,
  onClose,
}: MatchMenuProps): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useMatchMenuViewModel(match, onClose);

  switch (viewModel.step) {
    case 'actions':
      return (
        <BottomSheet
          isVisible
          isList
          title={translate('phoneScoring.menu.title', {duration: durationText})}
          onClose={onClose}>
          <MenuRows match={match} viewModel={viewModel} />
        </BottomSheet>
      );
    case 'ending':
      return (
        <EndMatchSheet
          isVisible
          match={match}
          onEnd={viewModel.endMatch}
          onClose={onClose}
        />
      );
    case 'discarding':
      return (
        <ConfirmDialog
          isVisible
          isDestructive
          title={translate('phoneScoring.discard.title')}
          message={translate('phoneScoring.discard.message')}
          confirmLabel={translate('phoneScoring.discard.action')}
          onConfirm={viewModel.discardMatch}
          onCancel={onClose}
        />
      );
  }
}

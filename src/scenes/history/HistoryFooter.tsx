import {normalizeLine} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {HistoryViewModel} from './useHistoryViewModel';

/** Explains an empty filter result, and counts the matches that the free limit hides. */
export function HistoryFooter({
  viewModel,
}: {
  viewModel: HistoryViewModel;
}): ReactElement {
  const {translate} = useTranslator();
  const {list, search, hiddenMatchCount} = viewModel;
  const query = normalizeLine(search.text);

  return (
    <>
      {list.sections.length === 0 && (
        <EmptyState
          illustration="search"
          title={translate('history.noResults.title')}
          message={
            query === ''
              ? translate('history.noResults.sportMessage')
              : translate('history.noResults.searchMessage', {query})
          }
          action={{
            label: translate('history.noResults.showAll'),
            onPress: viewModel.clearFilters,
          }}
        />
      )}
      {hiddenMatchCount > 0 && (
        <ListGroup variant="gold">
          <ListRow
            icon={<IconTile icon="crown" tone="gold" />}
            label={translate('history.hidden.title', {count: hiddenMatchCount})}
            description={translate('history.hidden.description')}
            onPress={viewModel.openPremium}
          />
        </ListGroup>
      )}
    </>
  );
}

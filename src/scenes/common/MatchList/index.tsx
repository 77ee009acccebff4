import {useScrollToTop} from '@react-navigation/native';
import type {MatchSummary, MonthTally} from '@wristpoint/domain';
import {type ReactElement, useEffect, useRef} from 'react';
import {SectionList, View} from 'react-native';

import {ErrorState} from '../../../components/ErrorState';
import {MatchCard} from '../../../components/MatchCard';
import {SectionHeader} from '../../../components/SectionHeader';
import {Skeleton} from '../../../components/Skeleton';
import type {MonthSection} from '../../../features/history/listMonthSections';
import {formatTally} from '../../../features/statistics/formatStatistics';
import {formatMonthTitle} from '../../../i18n/dates';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {styles} from './styles';
import type {MatchListModel} from './useMatchList';

const SKELETON_HEIGHTS = [102, 102, 102, 102];

interface MatchListProps {
  list: MatchListModel;
  header?: ReactElement | null;
  /** Rendered once every page has loaded. It fills the free space of a short or empty list. */
  footer: ReactElement | null;
}

/** Finished matches in month sections, loaded a page at a time. */
export function MatchList({
  list,
  header,
  footer,
}: MatchListProps): ReactElement {
  const {translate} = useTranslator();
  const listRef = useRef<SectionList<MatchSummary, MonthSection>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({y: 0, animated: false});
  }, [list.filterKey]);

  const footersByStatus = {
    loading: <Skeleton heights={SKELETON_HEIGHTS} />,
    failed: (
      <ErrorState
        message={translate('history.loadFailed')}
        onRetry={list.retryLoading}
      />
    ),
    complete: footer,
  };

  return (
    <SectionList
      ref={listRef}
      role="list"
      aria-label={translate('history.list')}
      sections={list.sections}
      keyExtractor={match => match.id}
      renderSectionHeader={({section}) => <MonthHeader tally={section.tally} />}
      renderItem={({item}) => (
        <View style={styles.row}>
          <MatchCard match={item} onPress={list.openMatch} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footersByStatus[list.status]}
      ListFooterComponentStyle={styles.footer}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function MonthHeader({tally}: {tally: MonthTally}): ReactElement {
  const translator = useTranslator();
  const hasWinOrLoss = tally.won + tally.lost > 0;

  return (
    <SectionHeader
      title={formatMonthTitle(tally.month, translator)}
      trailing={hasWinOrLoss ? formatTally(tally, translator) : undefined}
      style={styles.monthHeader}
    />
  );
}

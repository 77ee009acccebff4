import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {MatchList} from '../common/MatchList';
import {RecentForm} from '../common/RecentForm';
import {WinRateCard} from '../common/WinRateCard';
import {PremiumOffer} from '../premium/PremiumOffer';
import {styles} from './styles';
import {useOpponentMatchesViewModel} from './useOpponentMatchesViewModel';

export function OpponentMatchesScene({
  route,
}: StackSceneProps<'OpponentMatches'>): ReactElement {
  const {translate} = useTranslator();
  const {opponentName} = route.params;
  const {isLocked, headToHead, list, goBack} =
    useOpponentMatchesViewModel(opponentName);

  if (isLocked) {
    return <PremiumOffer onClose={goBack} />;
  }
  return (
    <Screen
      title={opponentName}
      onBack={goBack}
      isScrollable={false}
      actions={
        <Text preset="label" color="textSecondary" style={styles.period}>
          {translate('stats.headToHead.allTime')}
        </Text>
      }>
      <MatchList
        list={list}
        header={
          headToHead && (
            <WinRateCard tally={headToHead}>
              <Text preset="label" color="textSecondary">
                {translate('stats.headToHead.recentForm')}
              </Text>
              <RecentForm outcomes={headToHead.recentOutcomes} />
            </WinRateCard>
          )
        }
        footer={
          list.sections.length === 0 ? (
            <EmptyState
              illustration="search"
              title={translate('stats.emptyOpponent.title')}
              message={translate('stats.emptyOpponent.message', {
                name: opponentName,
              })}
              action={{
                label: translate('stats.emptyOpponent.action'),
                onPress: goBack,
              }}
            />
          ) : null
        }
      />
    </Screen>
  );
}

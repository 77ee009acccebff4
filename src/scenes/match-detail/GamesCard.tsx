import {listPlayedSets, type MatchRecord} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';

import {Card} from '../../components/Card';
import {FilterChips} from '../../components/FilterChips';
import {SectionHeader} from '../../components/SectionHeader';
import {useTranslator} from '../../i18n/TranslatorContext';
import {GameRow} from './GameRow';

/** Lists the games of one set at a time. It renders nothing for a match without a finished game. */
export function GamesCard({match}: {match: MatchRecord}): ReactElement | null {
  const {translate} = useTranslator();
  const [selectedSetIndex, setSelectedSetIndex] = useState(0);
  const sets = listPlayedSets(match).filter(set => set.games.length > 0);

  if (sets.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={translate('matchDetail.games.title')} />
      {sets.length > 1 && (
        <FilterChips
          label={translate('matchDetail.games.setFilter')}
          options={sets.map((_set, setIndex) => ({
            value: setIndex,
            label: translate('score.setNumber', {number: setIndex + 1}),
          }))}
          value={selectedSetIndex}
          onChange={setSelectedSetIndex}
        />
      )}
      {sets[selectedSetIndex]?.games.map((game, gameIndex) => (
        <GameRow key={gameIndex} names={match} game={game} />
      ))}
    </Card>
  );
}

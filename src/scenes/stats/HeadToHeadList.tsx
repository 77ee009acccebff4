import type {HeadToHead} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {HeadToHeadRow} from './HeadToHeadRow';
import {styles} from './styles';

const PAGE_SIZE = 10;

interface HeadToHeadListProps {
  headToHeads: HeadToHead[];
  onSelect: (opponentName: string) => void;
}

export function HeadToHeadList({
  headToHeads,
  onSelect,
}: HeadToHeadListProps): ReactElement {
  const {translate} = useTranslator();
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE);

  return (
    <ListGroup title={translate('stats.headToHead.title')}>
      {headToHeads.length === 0 && (
        <Text preset="label" color="textSecondary" style={styles.opponentHint}>
          {translate('stats.headToHead.empty')}
        </Text>
      )}
      {headToHeads.slice(0, maxRowCount).map(headToHead => (
        <HeadToHeadRow
          key={headToHead.opponentName}
          headToHead={headToHead}
          onPress={() => onSelect(headToHead.opponentName)}
        />
      ))}
      {headToHeads.length > maxRowCount && (
        <Button
          variant="text"
          label={translate('stats.headToHead.showMore')}
          onPress={() => setMaxRowCount(maxRowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

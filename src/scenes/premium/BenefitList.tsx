import type {ReactElement} from 'react';

import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {FREE_HISTORY_LIMIT} from '../../features/premium/accessRules';
import {useTranslator} from '../../i18n/TranslatorContext';

const BENEFITS = [
  {name: 'history', icon: 'history'},
  {name: 'stats', icon: 'chart-bar'},
  {name: 'spectators', icon: 'broadcast'},
  {name: 'export', icon: 'file-delimited-outline'},
] as const;

interface BenefitListProps {
  isOwned: boolean;
  hiddenMatchCount: number;
}

export function BenefitList({
  isOwned,
  hiddenMatchCount,
}: BenefitListProps): ReactElement {
  const {translate} = useTranslator();

  return (
    <ListGroup>
      {BENEFITS.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={<IconTile icon={icon} tone="gold" />}
          label={translate(`premium.benefits.${name}.title`)}
          description={
            name === 'history' && hiddenMatchCount > 0
              ? translate('premium.benefits.history.hiddenMatches', {
                  count: hiddenMatchCount,
                })
              : translate(`premium.benefits.${name}.description`, {
                  limit: FREE_HISTORY_LIMIT,
                })
          }
          trailing={isOwned && <Icon name="check-bold" size={20} color="win" />}
        />
      ))}
    </ListGroup>
  );
}

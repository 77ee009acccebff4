import type {ReactElement} from 'react';

import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {SettingsViewModel} from './useSettingsViewModel';

const ROW_CONTENTS = {
  free: {
    icon: 'crown',
    labelKey: 'settings.unlockPremium',
    descriptionKey: 'premium.offerMessage',
  },
  pending: {
    icon: 'clock-outline',
    labelKey: 'premium.notices.pending.title',
    descriptionKey: 'premium.notices.pending.message',
  },
  owned: {
    icon: 'crown',
    labelKey: 'premium.ownedTitle',
    descriptionKey: 'settings.premiumOwned',
  },
} as const;

export function PremiumRow({
  premiumStatus,
  openScreen,
}: SettingsViewModel): ReactElement {
  const {translate} = useTranslator();
  const {icon, labelKey, descriptionKey} = ROW_CONTENTS[premiumStatus];

  return (
    <ListGroup variant="gold">
      <ListRow
        icon={<IconTile icon={icon} tone="gold" />}
        label={translate(labelKey)}
        description={translate(descriptionKey)}
        onPress={() => openScreen('Premium')}
      />
    </ListGroup>
  );
}

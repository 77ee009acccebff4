import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

interface OtherMatchLinksProps {
  canStartPhoneMatch: boolean;
}

export function OtherMatchLinks({
  canStartPhoneMatch,
}: OtherMatchLinksProps): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      {canStartPhoneMatch && (
        <ListRow
          icon="gesture-tap"
          label={translate('live.scoreOnPhone')}
          onPress={() => navigation.navigate('NewMatch')}
        />
      )}
      <ListRow
        icon="eye-outline"
        label={translate('live.followMatch')}
        onPress={() => navigation.navigate('FollowMatch')}
      />
    </ListGroup>
  );
}

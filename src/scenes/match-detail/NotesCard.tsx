import type {ReactElement} from 'react';

import {Card} from '../../components/Card';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';

interface NotesCardProps {
  notes: string;
  onAdd: () => void;
}

export function NotesCard({notes, onAdd}: NotesCardProps): ReactElement {
  const {translate} = useTranslator();

  if (notes === '') {
    return (
      <ListGroup>
        <ListRow
          icon="note-edit-outline"
          label={translate('matchDetail.notes.add')}
          onPress={onAdd}
        />
      </ListGroup>
    );
  }
  return (
    <Card>
      <SectionHeader title={translate('matchDetail.notes.title')} />
      <Text selectable>{notes}</Text>
    </Card>
  );
}

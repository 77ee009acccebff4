import {MAX_NAME_LENGTH} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';

import {BottomSheet, type SheetVisibility} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Section} from '../../components/Section';
import {TextField} from '../../components/TextField';
import {useTranslator} from '../../i18n/TranslatorContext';

interface UserNameSheetProps extends SheetVisibility {
  initialName: string;
  onSave: (name: string) => void;
}

/** Every way of closing the sheet saves the name, so typed text is never lost. */
export function UserNameSheet({
  isVisible,
  initialName,
  onSave,
  onClose,
}: UserNameSheetProps): ReactElement {
  const {translate} = useTranslator();
  const [name, setName] = useState(initialName);

  function submitName(): void {
    onClose();
    onSave(name);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('settings.userName.title')}
      onClose={submitName}>
      <Section description={translate('settings.userName.description')}>
        <TextField
          label={translate('settings.userName.label')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
          maxLength={MAX_NAME_LENGTH}
          hasCounter
          autoFocus
          autoCapitalize="words"
          autoComplete="name-given"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Section>
      <Button label={translate('common.done')} onPress={submitName} />
    </BottomSheet>
  );
}

import {
  type BySide,
  type MatchSetup,
  MAX_NAME_LENGTH,
} from '@wristpoint/domain';
import {type ReactElement, useRef} from 'react';
import {type TextInput, View} from 'react-native';

import {useIsNarrowScreen} from '../../components/hooks/useIsNarrowScreen';
import {TextField} from '../../components/TextField';
import {
  formatDefaultName,
  type SetupChanges,
} from '../../features/phone-scoring/setupDraft';
import type {TranslationKey} from '../../i18n/translator';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';

interface SideNameFieldsProps {
  draft: MatchSetup;
  onChange: (changes: SetupChanges) => void;
}

export function SideNameFields({
  draft,
  onChange,
}: SideNameFieldsProps): ReactElement {
  const translator = useTranslator();
  const isNarrowScreen = useIsNarrowScreen();
  const sideBInputRef = useRef<TextInput>(null);
  const labelKeys = getLabelKeys(draft);
  const sharedProps = {
    maxLength: MAX_NAME_LENGTH,
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
    style: !isNarrowScreen && styles.nameField,
  } as const;

  return (
    <View style={[styles.nameFields, !isNarrowScreen && styles.row]}>
      <TextField
        {...sharedProps}
        side="A"
        label={translator.translate(labelKeys.A)}
        placeholder={formatDefaultName(draft, 'A', translator)}
        value={draft.sideAName}
        onChangeText={sideAName => onChange({sideAName})}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => sideBInputRef.current?.focus()}
      />
      <TextField
        {...sharedProps}
        ref={sideBInputRef}
        side="B"
        label={translator.translate(labelKeys.B)}
        placeholder={formatDefaultName(draft, 'B', translator)}
        value={draft.sideBName}
        onChangeText={sideBName => onChange({sideBName})}
        returnKeyType="done"
      />
    </View>
  );
}

function getLabelKeys({
  userSide,
  isDoubles,
}: MatchSetup): BySide<TranslationKey> {
  if (userSide === null) {
    return {A: 'newMatch.neutralSides.A', B: 'newMatch.neutralSides.B'};
  }
  return {
    A: 'newMatch.yourSide',
    B: isDoubles ? 'newMatch.opponents' : 'newMatch.opponent',
  };
}

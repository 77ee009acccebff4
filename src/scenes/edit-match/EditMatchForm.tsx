import {
  type MatchRecord,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type Side,
  SIDES,
} from '@wristpoint/domain';
import {type ReactElement, useRef} from 'react';
import type {TextInput} from 'react-native';

import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import type {TranslationKey} from '../../i18n/translator';
import {useTranslator} from '../../i18n/TranslatorContext';
import {RecentOpponents} from '../common/RecentOpponents';
import {useEditMatchViewModel} from './useEditMatchViewModel';

export function EditMatchForm({match}: {match: MatchRecord}): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useEditMatchViewModel(match);
  const {texts, changeText, discardPrompt} = viewModel;
  const sideBRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);
  const nextFieldRefs = {A: sideBRef, B: notesRef};

  return (
    <Screen
      title={translate('matchDetail.edit.title')}
      onBack={viewModel.goBack}
      footer={
        <Button
          icon="check"
          label={translate('common.save')}
          isBusy={viewModel.isSaving}
          onPress={viewModel.saveChanges}
        />
      }>
      {SIDES.map(side => (
        <TextField
          key={side}
          ref={side === 'B' ? sideBRef : undefined}
          side={side}
          label={translate(getSideLabelKey(match, side))}
          placeholder={translate(`score.defaultSideNames.${side}`)}
          value={texts[`side${side}Name`]}
          onChangeText={text => changeText(`side${side}Name`, text)}
          maxLength={MAX_NAME_LENGTH}
          hasCounter
          selectTextOnFocus
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => nextFieldRefs[side].current?.focus()}
        />
      ))}
      <RecentOpponents
        names={viewModel.recentOpponents}
        onSelect={name => changeText('sideBName', name)}
      />
      <TextField
        ref={notesRef}
        label={translate('matchDetail.notes.title')}
        placeholder={translate('matchDetail.edit.notesPlaceholder')}
        value={texts.notes}
        onChangeText={text => changeText('notes', text)}
        maxLength={MAX_NOTES_LENGTH}
        hasCounter
        multiline
        autoComplete="off"
      />
      <ConfirmDialog
        {...discardPrompt}
        isDestructive
        title={translate('matchDetail.discard.title')}
        message={translate('matchDetail.discard.message')}
        confirmLabel={translate('matchDetail.discard.confirm')}
        cancelLabel={translate('matchDetail.discard.cancel')}
      />
    </Screen>
  );
}

function getSideLabelKey(
  {userSide, isDoubles}: MatchRecord,
  side: Side,
): TranslationKey {
  if (userSide === null) {
    return `matchDetail.edit.sides.${side}`;
  }
  if (side === userSide) {
    return 'matchDetail.edit.userSide';
  }
  return isDoubles ? 'matchDetail.edit.opponents' : 'matchDetail.edit.opponent';
}

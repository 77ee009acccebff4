import {
  DEFAULT_SIDE_NAMES,
  getSideName,
  MAX_WATCH_NAME_LENGTH,
  normalizeName,
  type Side,
} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';

import {Icon} from '../../common/Icon';
import {ActionRow, ChoiceRow} from '../components/ListRows';
import {ListScreen} from '../components/ListScreen';
import {listNameChoices} from '../preferences';
import type {ScreenProps} from '../useWatchViewModel';

export function NamePickerScreen({
  watch,
  side,
}: ScreenProps & {side: Side}): ReactElement {
  const {getString, getNameLabel} = watch;
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const lengthHint = getString('type_name_hint', MAX_WATCH_NAME_LENGTH);

  function selectName(text: string): void {
    const name =
      normalizeName(text, MAX_WATCH_NAME_LENGTH) || DEFAULT_SIDE_NAMES[side];
    watch.updateSetup(side === 'A' ? {sideAName: name} : {sideBName: name});
  }

  if (isKeyboardOpen) {
    return (
      <form
        className="keyboard-screen"
        action={form => selectName(String(form.get('name')))}>
        <label>
          {lengthHint}
          <input name="name" autoComplete="off" autoFocus />
        </label>
        <div className="pill-buttons">
          <button data-variant="primary">{getString('done')}</button>
        </div>
      </form>
    );
  }
  return (
    <ListScreen title={getString(side === 'A' ? 'side_a_name' : 'side_b_name')}>
      {listNameChoices(watch.preferences, side).map(name => (
        <ChoiceRow
          key={name}
          label={getNameLabel(name)}
          isChecked={name === getSideName(watch.setup, side)}
          onClick={() => selectName(name)}
        />
      ))}
      <ActionRow
        label={getString('type_name')}
        detail={lengthHint}
        icon={<Icon name="keyboard-outline" />}
        onClick={() => setIsKeyboardOpen(true)}
      />
    </ListScreen>
  );
}

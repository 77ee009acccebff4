import {getOtherSide, getSideName, isTiebreakOnly} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {joinDetails} from '../../../src/i18n/joinDetails';
import {Icon} from '../../common/Icon';
import {ActionRow, SwitchRow} from '../components/ListRows';
import {ListScreen} from '../components/ListScreen';
import {
  describeFormatValue,
  FORMAT_OPTIONS,
  type FormatField,
} from '../formatOptions';
import type {ScreenProps} from '../useWatchViewModel';

export function SetupScreen({watch}: ScreenProps): ReactElement {
  const {getString, getNameLabel, setup, updateSetup} = watch;
  const {sport, format, firstServer, isDoubles} = setup;

  return (
    <ListScreen title={getString('new_match')}>
      <StartRow watch={watch} />
      <ActionRow
        label={getString('first_serve')}
        detail={getNameLabel(getSideName(setup, firstServer))}
        icon={<span className="server-marker" />}
        onClick={() => updateSetup({firstServer: getOtherSide(firstServer)})}
      />
      <ActionRow
        label={getString('sport')}
        detail={getString(`sport_${sport}`)}
        icon={<Icon name="tennis" />}
        onClick={() =>
          watch.updatePreferences({
            sport: sport === 'tennis' ? 'padel' : 'tennis',
          })
        }
      />
      <ActionRow
        label={getString('side_b_name')}
        detail={getNameLabel(setup.sideBName)}
        icon={<Icon name="account-outline" />}
        onClick={() => watch.openRoute('sideBName')}
      />
      <ActionRow
        label={getString('side_a_name')}
        detail={getNameLabel(setup.sideAName)}
        icon={<Icon name="account" />}
        onClick={() => watch.openRoute('sideAName')}
      />
      <SwitchRow
        label={getString('doubles')}
        isChecked={isDoubles}
        onClick={() => updateSetup({isDoubles: !isDoubles})}
      />
      <FormatRow watch={watch} field="bestOf" />
      <FormatRow watch={watch} field="setType" />
      {format.setType === 'standard' && (
        <SwitchRow
          label={getString('tiebreak_at_6')}
          isChecked={format.tiebreakAt6}
          onClick={() =>
            updateSetup({format: {...format, tiebreakAt6: !format.tiebreakAt6}})
          }
        />
      )}
      <FormatRow watch={watch} field="finalSet" />
      <FormatRow watch={watch} field="deuceMode" />
    </ListScreen>
  );
}

function StartRow({watch}: ScreenProps): ReactElement {
  const {getString, getNameLabel, setup} = watch;
  const formatLabel = isTiebreakOnly(setup.format)
    ? getString('tiebreak_only')
    : describeFormatValue(setup.format, 'bestOf', watch).label;
  const detailLines = [
    joinDetails([getString(`sport_${setup.sport}`), formatLabel]),
    getString('versus', getNameLabel(setup.sideBName)),
  ];

  return (
    <ActionRow
      label={getString('start')}
      detail={detailLines.join('\n')}
      icon={<Icon name="play" />}
      variant="primary"
      onClick={watch.startNextMatch}
    />
  );
}

function FormatRow({
  watch,
  field,
}: ScreenProps & {field: FormatField}): ReactElement {
  const {titleName, icon} = FORMAT_OPTIONS[field];
  return (
    <ActionRow
      label={watch.getString(titleName)}
      detail={describeFormatValue(watch.setup.format, field, watch).label}
      icon={<Icon name={icon} />}
      onClick={() => watch.openRoute(field)}
    />
  );
}

import {FINAL_SETS, type MatchFormat, SET_TYPES} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../i18n/TranslatorContext';
import {ListGroup} from '../ListGroup';
import {RadioRow} from '../RadioRow';
import {SegmentedControl} from '../SegmentedControl';
import {SwitchRow} from '../SwitchRow';

interface SetRuleFieldsProps {
  format: MatchFormat;
  onChange: (format: MatchFormat) => void;
}

export function SetRuleFields({
  format,
  onChange,
}: SetRuleFieldsProps): ReactElement {
  const {translate} = useTranslator();

  return (
    <>
      <SegmentedControl
        label={translate('format.setType.title')}
        options={SET_TYPES.map(setType => ({
          value: setType,
          label: translate(`format.setType.${setType}.shortName`),
          description: translate(`format.setType.${setType}.description`),
        }))}
        value={format.setType}
        onChange={setType => onChange({...format, setType})}
      />
      {format.setType === 'standard' && (
        <ListGroup>
          <SwitchRow
            label={translate('format.tiebreakAt6.title')}
            description={translate(
              format.tiebreakAt6
                ? 'format.tiebreakAt6.enabledDescription'
                : 'format.tiebreakAt6.disabledDescription',
            )}
            value={format.tiebreakAt6}
            onChange={tiebreakAt6 => onChange({...format, tiebreakAt6})}
          />
        </ListGroup>
      )}
      <ListGroup title={translate('format.finalSet.title')}>
        {FINAL_SETS.map(finalSet => (
          <RadioRow
            key={finalSet}
            label={translate(`format.finalSet.${finalSet}.name`)}
            description={translate(`format.finalSet.${finalSet}.description`)}
            isSelected={finalSet === format.finalSet}
            onPress={() => onChange({...format, finalSet})}
          />
        ))}
      </ListGroup>
    </>
  );
}

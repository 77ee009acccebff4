import {
  BEST_OF_VALUES,
  DEUCE_MODES,
  isTiebreakOnly,
  type MatchFormat,
} from '@wristpoint/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {formatSetRules} from '../../i18n/matchFormat';
import {useTranslator} from '../../i18n/TranslatorContext';
import {BottomSheet} from '../BottomSheet';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {SegmentedControl} from '../SegmentedControl';
import {SetRuleFields} from './SetRuleFields';

interface MatchFormatFieldsProps {
  format: MatchFormat;
  onChange: (format: MatchFormat) => void;
  /** Shows the set rules inline instead of in the "More rules" sheet. */
  isExpanded?: boolean;
  /** Rendered between the deuce mode and the set rules. */
  children?: ReactNode;
}

/** Renders sibling fields. The parent provides the gap between them. */
export function MatchFormatFields({
  format,
  onChange,
  isExpanded = false,
  children,
}: MatchFormatFieldsProps): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const setRuleFields = <SetRuleFields format={format} onChange={onChange} />;

  return (
    <>
      <SegmentedControl
        label={translate('format.bestOf.title')}
        options={BEST_OF_VALUES.map(bestOf => ({
          value: bestOf,
          label: translate(`format.bestOf.${bestOf}.name`),
          description: isTiebreakOnly({...format, bestOf})
            ? translate('format.tiebreakOnly.description')
            : translate(`format.bestOf.${bestOf}.description`),
        }))}
        value={format.bestOf}
        onChange={bestOf => onChange({...format, bestOf})}
      />
      <SegmentedControl
        label={translate('format.deuceMode.title')}
        options={DEUCE_MODES.map(deuceMode => ({
          value: deuceMode,
          label: translate(`format.deuceMode.${deuceMode}.shortName`),
          description: translate(`format.deuceMode.${deuceMode}.description`),
        }))}
        value={format.deuceMode}
        onChange={deuceMode => onChange({...format, deuceMode})}
      />
      {children}
      {isExpanded ? (
        setRuleFields
      ) : (
        <ListGroup>
          <ListRow
            icon="tune"
            label={translate('format.moreRules')}
            value={
              formatSetRules(format, translator) ??
              translate('format.standardRules')
            }
            onPress={() => setIsSheetVisible(true)}
          />
        </ListGroup>
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={translate('format.moreRules')}
        onClose={() => setIsSheetVisible(false)}>
        {setRuleFields}
      </BottomSheet>
    </>
  );
}

import {type ReactElement, useState} from 'react';

import {Chip} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {useTranslator} from '../../i18n/TranslatorContext';

const MONTH_COUNTS = [3, 6, 12, null];

interface PeriodPickerProps {
  /** Null for all time. */
  monthCount: number | null;
  onChange: (monthCount: number | null) => void;
}

export function PeriodPicker({
  monthCount,
  onChange,
}: PeriodPickerProps): ReactElement {
  const {translate} = useTranslator();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function formatPeriod(value: number | null): string {
    return value === null
      ? translate('stats.period.allTime')
      : translate('stats.period.months', {monthCount: value});
  }

  return (
    <>
      <Chip
        label={formatPeriod(monthCount)}
        accessibilityLabel={translate('stats.period.selected', {
          period: formatPeriod(monthCount),
        })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        label={translate('stats.period.title')}
        options={MONTH_COUNTS.map(value => ({
          value,
          label: formatPeriod(value),
        }))}
        value={monthCount}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

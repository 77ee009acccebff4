import {SPORTS} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {MatchFormatFields} from '../../components/MatchFormatFields';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useDefaultFormatViewModel} from './useDefaultFormatViewModel';

export function DefaultFormatScene(): ReactElement {
  const {translate} = useTranslator();
  const {sport, format, setSport, setFormat, goBack} =
    useDefaultFormatViewModel();

  return (
    <Screen title={translate('settings.defaultFormat.title')} onBack={goBack}>
      <SegmentedControl
        label={translate('settings.defaultFormat.sport')}
        options={SPORTS.map(value => ({
          value,
          label: translate(`score.sports.${value}`),
          description: translate(
            `settings.defaultFormat.descriptions.${value}`,
          ),
        }))}
        value={sport}
        onChange={setSport}
      />
      <MatchFormatFields isExpanded format={format} onChange={setFormat} />
    </Screen>
  );
}

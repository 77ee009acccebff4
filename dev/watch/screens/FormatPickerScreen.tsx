import type {ReactElement} from 'react';

import {ChoiceRow} from '../components/ListRows';
import {ListScreen} from '../components/ListScreen';
import {
  describeFormatValue,
  FORMAT_OPTIONS,
  type FormatField,
} from '../formatOptions';
import type {ScreenProps} from '../useWatchViewModel';

export function FormatPickerScreen({
  watch,
  field,
}: ScreenProps & {field: FormatField}): ReactElement {
  const {titleName, values} = FORMAT_OPTIONS[field];

  return (
    <ListScreen title={watch.getString(titleName)}>
      {values.map(value => {
        const format = {...watch.setup.format, [field]: value};
        return (
          <ChoiceRow
            key={value}
            {...describeFormatValue(format, field, watch)}
            isChecked={value === watch.setup.format[field]}
            onClick={() => watch.updateSetup({format})}
          />
        );
      })}
    </ListScreen>
  );
}

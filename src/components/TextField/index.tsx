import {
  countCodePoints,
  type Side,
  truncateCodePoints,
} from '@wristpoint/domain';
import {type ReactElement, type Ref, useState} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {useTranslator} from '../../i18n/TranslatorContext';
import {colors, spacing, typography} from '../../theme';
import {FieldError} from '../FieldError';
import {Text} from '../Text';
import {styles} from './styles';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. TextInput's own limit counts UTF-16 units and is not used. */
  maxLength?: number;
  /** Always shows the length beside the label. By default it shows only at `maxLength`. */
  hasCounter?: boolean;
  error?: string | null;
  /** Underlines the field in the color of a side. */
  side?: Side;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  onChangeText,
  maxLength = Infinity,
  hasCounter,
  error,
  side,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {translate} = useTranslator();
  const {fontScale} = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(value);
  // The input extends under the label, so that the whole field is the touch target.
  const paddingTop = spacing.sm + typography.caption.lineHeight * fontScale;

  const handleChangeText = (text: string): void => {
    // Truncating an insertion into a full field would delete the end of its text.
    if (length >= maxLength && countCodePoints(text) > length) {
      return;
    }
    onChangeText(truncateCodePoints(text, maxLength));
  };

  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.field,
          isFocused && styles.focusedField,
          Boolean(error) && styles.invalidField,
        ]}>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          cursorColor={colors.accentText}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            {paddingTop},
          ]}
        />
        <View style={styles.labelRow}>
          <Text
            preset="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.label}>
            {label}
          </Text>
          {(hasCounter || length >= maxLength) && (
            <Text
              aria-label={translate('common.characterCount', {
                length,
                maxLength,
              })}
              preset="caption"
              color={length < maxLength ? 'textSecondary' : 'gold'}>
              {`${length}/${maxLength}`}
            </Text>
          )}
        </View>
        {side && (
          <View
            style={[styles.underline, {backgroundColor: colors[`side${side}`]}]}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

import {type ReactElement, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {CODE_BOX_COUNT, CodeBoxes} from '../CodeBoxes';
import {FieldError} from '../FieldError';
import {styles} from './styles';

interface CodeInputProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  /** The accessibility label. */
  label: string;
  value: string;
  /** Receives the raw text, which may be a pasted link. The caller normalizes and truncates it. */
  onChangeText: (text: string) => void;
  error?: string | null;
  errorHint?: string;
}

export function CodeInput({
  label,
  value,
  onChangeText,
  error,
  errorHint,
  ...inputProps
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, CODE_BOX_COUNT - 1);

  const handleChangeText = (text: string): void => {
    // A pasted code or link replaces the characters that were already entered.
    const appendedText = text.startsWith(value) ? text.slice(value.length) : '';
    onChangeText(appendedText.length >= CODE_BOX_COUNT ? appendedText : text);
  };

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden>
          <CodeBoxes
            code={value}
            highlightedIndex={isFocused || error ? cursorIndex : undefined}
          />
        </View>
        <TextInput
          autoCorrect={false}
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // Android draws the handles in a popup window, which ignores the opacity.
          selectionHandleColor="transparent"
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} hint={errorHint} /> : null}
    </View>
  );
}

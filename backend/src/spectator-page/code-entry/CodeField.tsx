/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {sanitizeTypedCode, SPECTATOR_CODE_LENGTH} from '@wristpoint/domain';
import type {TargetedEvent, VNode} from 'preact';
import {useLayoutEffect, useRef, useState} from 'preact/hooks';
import {useMessages} from '../i18n';
import {CODE_PARAMETER_NAME} from '../paths';
import {getRequestedCode} from './getRequestedCode';

interface CodeFieldProps {
  /** The id of the error message. Undefined while there is no error. */
  errorElementId: string | undefined;
  onEdit: () => void;
  onIncomplete: () => void;
}

interface CodeBoxesProps {
  code: string;
  caretIndex: number;
}

/** A plain text input until hydration. Then it turns transparent, over one box per character. */
export function CodeField({
  errorElementId,
  onEdit,
  onIncomplete,
}: CodeFieldProps): VNode {
  const messages = useMessages();
  const inputRef = useRef<HTMLInputElement>(null);
  const [boxes, setBoxes] = useState<CodeBoxesProps | null>(null);

  function syncBoxes(input: HTMLInputElement): void {
    input.value = sanitizeTypedCode(input.value);
    setBoxes({code: input.value, caretIndex: input.selectionEnd ?? 0});
  }

  useLayoutEffect(() => {
    const input = inputRef.current;
    if (input !== null) {
      // Text typed before hydration takes precedence over the code in the URL.
      input.value ||= getRequestedCode(new URL(location.href));
      syncBoxes(input);
    }
  }, []);

  function handleInput(event: TargetedEvent<HTMLInputElement>): void {
    syncBoxes(event.currentTarget);
    onEdit();
  }

  function handleInvalid(event: TargetedEvent<HTMLInputElement>): void {
    event.preventDefault();
    event.currentTarget.focus();
    onIncomplete();
  }

  return (
    <div class="code-field" data-hydrated={boxes !== null}>
      <input
        ref={inputRef}
        class="code-field__input"
        type="text"
        name={CODE_PARAMETER_NAME}
        required
        pattern={`.{${SPECTATOR_CODE_LENGTH},}`}
        autocapitalize="characters"
        autocomplete="off"
        spellcheck={false}
        enterkeyhint="go"
        aria-label={messages.matchCode}
        aria-invalid={errorElementId !== undefined}
        aria-describedby={errorElementId}
        onInput={handleInput}
        onInvalid={handleInvalid}
        onKeyUp={event => syncBoxes(event.currentTarget)}
        // Selecting first makes the pasted code replace the current one.
        onPaste={event => event.currentTarget.select()}
      />
      {boxes !== null && <CodeBoxes {...boxes} />}
    </div>
  );
}

function CodeBoxes({code, caretIndex}: CodeBoxesProps): VNode {
  const activeIndex = Math.min(caretIndex, SPECTATOR_CODE_LENGTH - 1);

  return (
    <div class="code-field__boxes" aria-hidden="true">
      {Array.from({length: SPECTATOR_CODE_LENGTH}, (_, index) => (
        <span
          key={index}
          class="code-field__box"
          data-active={index === activeIndex}>
          {code[index]}
        </span>
      ))}
    </div>
  );
}

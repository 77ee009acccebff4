import type {ReactElement} from 'react';

/** Captures a score such as "7-6(5)" or "40–40". */
const SCORE_PATTERN = /(\S*\d[-–]\d\S*)/;

interface RowText {
  label: string;
  detail?: string;
}

interface ActionRowProps extends RowText {
  icon: ReactElement;
  variant?: 'primary' | 'destructive';
  isDisabled?: boolean;
  onClick: () => void;
}

interface CheckableRowProps extends RowText {
  isChecked: boolean;
  onClick: () => void;
}

export function ActionRow({
  icon,
  variant,
  isDisabled,
  onClick,
  ...text
}: ActionRowProps): ReactElement {
  return (
    <button
      className="list-row"
      data-variant={variant}
      disabled={isDisabled}
      onClick={onClick}>
      <span className="row-icon">{icon}</span>
      <RowLabel {...text} />
    </button>
  );
}

export function SwitchRow({
  isChecked,
  onClick,
  ...text
}: CheckableRowProps): ReactElement {
  return (
    <button
      className="list-row"
      role="switch"
      aria-checked={isChecked}
      onClick={onClick}>
      <RowLabel {...text} />
      <span className="switch" />
    </button>
  );
}

export function ChoiceRow({
  isChecked,
  onClick,
  ...text
}: CheckableRowProps): ReactElement {
  return (
    <button
      className="list-row"
      role="radio"
      aria-checked={isChecked}
      onClick={onClick}>
      <RowLabel {...text} />
      <span className="radio" />
    </button>
  );
}

function RowLabel({label, detail}: RowText): ReactElement {
  return (
    <span className="row-label">
      <span>{preventScoreWrapping(label)}</span>
      {detail && <small>{preventScoreWrapping(detail)}</small>}
    </span>
  );
}

/** A browser would break the line after the dash of a score. */
function preventScoreWrapping(text: string): ReactElement[] {
  return text.split(SCORE_PATTERN).map((part, index) => (
    <span
      key={index}
      className={SCORE_PATTERN.test(part) ? 'no-wrap' : undefined}>
      {part}
    </span>
  ));
}

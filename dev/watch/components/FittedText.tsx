import type {ReactElement} from 'react';

const MIN_FONT_SIZE_PX = 8;
const FONT_SIZE_STEP_PX = 0.25;

interface FittedTextProps {
  text: string;
  className?: string;
}

/** Draws `text` at its inherited size, or smaller if it would overflow. */
export function FittedText({
  text,
  className = '',
}: FittedTextProps): ReactElement {
  return (
    <span key={text} ref={shrinkFont} className={`fitted-text ${className}`}>
      {text}
    </span>
  );
}

function shrinkFont(element: HTMLElement | null): void {
  if (element === null) {
    return;
  }
  let fontSizePx = parseFloat(getComputedStyle(element).fontSize);
  while (isOverflowing(element) && fontSizePx > MIN_FONT_SIZE_PX) {
    fontSizePx -= FONT_SIZE_STEP_PX;
    element.style.fontSize = `${fontSizePx}px`;
  }
}

function isOverflowing(element: HTMLElement): boolean {
  return (
    element.scrollWidth > element.clientWidth ||
    element.scrollHeight > element.clientHeight
  );
}

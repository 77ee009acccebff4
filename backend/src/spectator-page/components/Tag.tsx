/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';

export interface TagProps {
  tone: 'accent' | 'neutral' | 'gold';
  label: string;
}

export function Tag({tone, label}: TagProps): VNode {
  return <span class={`tag tag--${tone}`}>{label}</span>;
}

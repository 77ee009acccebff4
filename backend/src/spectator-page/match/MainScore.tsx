/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';

export function MainScore({value}: {value: string}): VNode {
  // A new key replaces the element, which restarts its CSS animation.
  return (
    <span key={value} class="main-score">
      {value}
    </span>
  );
}

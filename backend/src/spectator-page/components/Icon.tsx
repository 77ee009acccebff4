/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';

const ICON_PATHS = {
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 8v4.5M12 16v.1',
  close: 'M6 6l12 12M18 6L6 18',
  fullscreen: 'M5 9V5h4M15 5h4v4M19 15v4h-4M9 19H5v-4',
  refresh:
    'M4 11a8 8 0 0 1 15-3M19.5 4v4.5H15M20 13a8 8 0 0 1-15 3M4.5 20v-4.5H9',
  stop: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM9.5 9.5h5v5h-5z',
  timer: 'M12 6a8 8 0 1 0 0 16 8 8 0 0 0 0-16zM12 10v4M10 2h4M18 8l1.5-1.5',
  trophy:
    'M7 4h10v6a5 5 0 0 1-10 0zM7 6H3v2a4 4 0 0 0 4 4M17 6h4v2a4 4 0 0 1-4 4M12 15v5M8 20h8',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({name}: {name: IconName}): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

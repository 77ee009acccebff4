/** The markup of `assets/logo.svg`. A widget cannot render react-native-svg components. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 96 96">
  <path d="M35 3h26a4 4 0 0 1 4 3l4 20H27l4-20a4 4 0 0 1 4-3zM35 93h26a4 4 0 0 0 4-3l4-20H27l4 20a4 4 0 0 0 4 3z" fill="#C91D24"/>
  <circle cx="48" cy="48" r="34" fill="#000"/>
  <rect x="81" y="41" width="6" height="14" rx="3" fill="#fff"/>
  <circle cx="48" cy="48" r="29" fill="#C0E048"/>
  <path d="M27 28c15 9 15 31 0 40M69 28c-15 9-15 31 0 40" fill="none" stroke="#fff" stroke-width="4" transform="rotate(32 48 48)"/>
  <circle cx="48" cy="48" r="31.5" fill="none" stroke="#000" stroke-width="5"/>
</svg>`;

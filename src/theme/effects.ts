/** Values of the `boxShadow` style. */
export const shadows = {
  hero: '0 0 18px rgba(201, 29, 36, 0.24)',
  primaryButton: '0 4px 14px rgba(217, 32, 42, 0.3)',
  server: '0 0 8px rgba(192, 224, 72, 0.7)',
  /** Fades the content that scrolls under a footer. */
  footer: '0 -4px 8px 2px #000000',
  overlay: '0 8px 24px rgba(0, 0, 0, 0.6)',
} as const;

export const opacities = {pressed: 0.85, dimmed: 0.6, disabled: 0.4} as const;

export const durationsMs = {score: 150, overlay: 200, pulse: 1400} as const;

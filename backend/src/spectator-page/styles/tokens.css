/* The tokens of LOOK.md. */
:root {
  --color-background: #000;
  --color-surface: #0e0e10;
  --color-surface-raised: #17181c;
  --color-neutral: #2c2f35;
  --color-border: rgb(255 255 255 / 8%);
  --color-field-border: rgb(255 255 255 / 32%);
  --color-hero-border: rgb(255 52 52 / 32%);
  --color-glow: rgb(201 29 36 / 30%);
  --color-text: #fff;
  --color-text-secondary: #a3a3a8;
  --color-text-inverse: #000;
  --color-accent: #c91d24;
  --color-accent-text: #ff5b57;
  --color-win: #c0e048;
  --color-gold: #f1be4c;
  --color-gold-surface: #221a0a;
  --color-gold-border: rgb(241 190 76 / 36%);
  --gradient-primary: linear-gradient(100deg, #a3121a, #d9202a, #a3121a);
  --radius-small: 12px;
  --radius-medium: 18px;
  --radius-large: 24px;
}

[data-side='A'] {
  --color-side: #e5343b;
  --gradient-side: linear-gradient(150deg, #de222b, #7d0b11);
}

[data-side='B'] {
  --color-side: #7c808b;
  --gradient-side: linear-gradient(150deg, #34373f, #17181c);
}

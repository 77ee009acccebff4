@import '../fonts.css';

/* The values of LOOK.md, for the parts of the preview that are not React Native. */
:root {
  --surface: #0e0e10;
  --surface-raised: #17181c;
  --neutral: #2c2f35;
  --border: rgb(255 255 255 / 8%);
  --text-secondary: #a3a3a8;
  --accent: #c91d24;
  --accent-text: #ff5b57;
  --side-a: #e5343b;
  --side-b: #7c808b;
  --win: #c0e048;
  --gold: #f1be4c;

  color-scheme: dark;
}

body {
  margin: 0;
  background: black;
  color: white;
  font-family: Nunito-SemiBold, sans-serif;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font-family: MaterialDesignIcons;
  font-size: var(--icon-size, 20px);
  line-height: 1;
}

.page-error {
  margin: auto;
  padding: 24px;
  color: var(--accent-text);
}

@import '@fontsource/nunito/600.css';
@import '@fontsource/nunito/800.css';
@import '@fontsource/nunito/900.css';
@import '@fontsource/nunito/latin-900-italic.css';

@import './tokens.css';
@import './base.css';
@import './layout.css';
@import './components.css';
@import './code-field.css';
@import './score.css';
@import './score-card.css';
@import './statistics.css';
@import './big-score.css';

export {SPECTATOR_PAGE_CSP_DIRECTIVES} from './contentSecurityPolicy';
export type {SpectatorPage} from './page';
export {renderSpectatorPage} from './renderSpectatorPage';

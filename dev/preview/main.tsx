// Entry point of index.html: the watch, the phone, the widget and the controls on one page.
import './styles/page.css';
import './styles/controls.css';

import {renderPage} from '../common/renderPage';
import {consumeLaunchQuery} from '../phone/launchOptions';
import {PreviewPage} from './PreviewPage';

await renderPage(async () => (
  <PreviewPage initialQuery={consumeLaunchQuery()} />
));

// Entry point of phone.html: the real app, with browser stand-ins for its services.
import './setPlatformConstants';

import {App} from '../../src/App';
import {renderPage} from '../common/renderPage';
import {consumeLaunchQuery, parseLaunchOptions} from './launchOptions';
import {PHONE_READY_EVENT} from './phoneReadyEvent';
import {startPhone} from './startPhone';
import {SystemUi} from './system-ui/SystemUi';

await renderPage(async () => {
  const phone = await startPhone(parseLaunchOptions(consumeLaunchQuery()));
  window.phone = phone;
  window.frameElement?.dispatchEvent(new Event(PHONE_READY_EVENT));

  return (
    <>
      <App runtime={phone.runtime} />
      <SystemUi state={phone.systemUi} conditions={phone.conditions} />
    </>
  );
});

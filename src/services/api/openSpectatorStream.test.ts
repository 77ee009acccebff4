import {createTestServices} from '../../testing/testRuntime';
import {openSpectatorStream} from './openSpectatorStream';

it.each(['{"sideAName":"Al', '{"sideAName":"Alex"}'])(
  'reports and skips the event %s',
  async data => {
    const services = await createTestServices();
    const openStream = jest.spyOn(services.eventStreamClient, 'openStream');
    const onView = jest.fn();
    openSpectatorStream(services, 'K7MQ4X', {
      onView,
      onSharingStopped: jest.fn(),
      onClose: jest.fn(),
    });
    const [, {eventListeners}] = openStream.mock.lastCall;

    eventListeners.message(data);

    expect(onView).not.toHaveBeenCalled();
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(
      new Error('event data does not match spectatorViewSchema'),
    );
  },
);

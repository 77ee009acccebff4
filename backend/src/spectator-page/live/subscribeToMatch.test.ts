import {createTestView} from '@wristpoint/domain/testing';
import type {StreamHandlers} from './matchTransport';
import {subscribeToMatch} from './subscribeToMatch';

const view = createTestView();

/** Subscribes through a transport whose status request resolves to `status`. */
function startSubscription(status: number | null = 503) {
  const streams: (StreamHandlers & {closeStream: jest.Mock})[] = [];
  const onEvent = jest.fn();

  function openStream(handlers: StreamHandlers) {
    const closeStream = jest.fn();
    streams.push({...handlers, closeStream});
    return closeStream;
  }

  const subscription = subscribeToMatch(
    {openStream, fetchStatus: async () => status},
    onEvent,
  );
  return {subscription, streams, onEvent};
}

/** Rejects `stream`, runs the retry timer and returns its delay. */
function measureRetryDelayMs(stream: StreamHandlers) {
  const rejectedAtMs = Date.now();
  stream.onRejected();
  jest.advanceTimersToNextTimer();
  return Date.now() - rejectedAtMs;
}

describe('subscribeToMatch', () => {
  beforeEach(() => jest.useFakeTimers({now: 5000}));
  afterEach(() => jest.useRealTimers());

  it('reports a view with its arrival time', () => {
    const {streams, onEvent} = startSubscription();

    streams[0].onView(view);

    expect(onEvent).toHaveBeenCalledWith({
      kind: 'view',
      view,
      receivedAtMs: 5000,
    });
  });

  it('reports an interrupted stream as disconnected', () => {
    const {streams, onEvent} = startSubscription();

    streams[0].onInterrupted();

    expect(onEvent).toHaveBeenCalledWith({kind: 'disconnected'});
  });

  it('reports the stopped event', () => {
    const {streams, onEvent} = startSubscription();

    streams[0].onStopped();

    expect(onEvent).toHaveBeenCalledWith({kind: 'stopped'});
  });

  it('closes the stream on the stopped event', () => {
    const {streams} = startSubscription();

    streams[0].onStopped();

    expect(streams[0].closeStream).toHaveBeenCalled();
  });

  it('reports stopped when a rejected stream has status 404', async () => {
    const {streams, onEvent} = startSubscription(404);

    streams[0].onRejected();
    await jest.advanceTimersByTimeAsync(0);

    expect(onEvent).toHaveBeenLastCalledWith({kind: 'stopped'});
  });

  it('does not retry after status 404', async () => {
    const {streams} = startSubscription(404);

    streams[0].onRejected();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(streams).toHaveLength(1);
  });

  it.each([200, 429, 503, null])(
    'reopens a rejected stream when the status is %s',
    async status => {
      const {streams} = startSubscription(status);

      streams[0].onRejected();
      await jest.advanceTimersByTimeAsync(1000);

      expect(streams).toHaveLength(2);
    },
  );

  it('doubles the retry delay up to 15 s', () => {
    const {streams} = startSubscription();

    const delaysMs = Array.from({length: 6}, (_, index) =>
      measureRetryDelayMs(streams[index]),
    );

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  it('resets the retry delay when a view arrives', () => {
    const {streams} = startSubscription();
    streams[0].onRejected();
    jest.advanceTimersByTime(1000);

    streams[1].onView(view);

    expect(measureRetryDelayMs(streams[1])).toBe(1000);
  });

  it('reopens a stream that is idle for 2 minutes', () => {
    const {streams} = startSubscription();

    jest.advanceTimersByTime(120_000);

    expect(streams).toHaveLength(2);
  });

  it('restarts the idle timeout when a view arrives', () => {
    const {streams} = startSubscription();
    jest.advanceTimersByTime(100_000);

    streams[0].onView(view);
    jest.advanceTimersByTime(100_000);

    expect(streams).toHaveLength(1);
  });

  it('closes the previous stream on reconnect', () => {
    const {subscription, streams} = startSubscription();

    subscription.reopenStream();

    expect(streams[0].closeStream).toHaveBeenCalled();
  });

  it('ignores reconnect after sharing stopped', () => {
    const {subscription, streams} = startSubscription();
    streams[0].onStopped();

    subscription.reopenStream();

    expect(streams).toHaveLength(1);
  });
});

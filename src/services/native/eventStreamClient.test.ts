import {createEventStreamClient} from './eventStreamClient';

function openTestStream() {
  const request = {
    responseText: '',
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(() => request.onloadend?.()),
  };
  const eventListeners = {message: jest.fn(), stopped: jest.fn()};
  const onClose = jest.fn();
  const closeStream = createEventStreamClient(() => request).openStream(
    'https://example.com/events',
    {eventListeners, onClose},
  );

  function receiveChunk(chunk) {
    request.responseText += chunk;
    request.onprogress?.();
  }

  return {request, eventListeners, onClose, closeStream, receiveChunk};
}

it('delivers each event once when a chunk ends inside an event', () => {
  const {eventListeners, receiveChunk} = openTestStream();

  receiveChunk('data:first\n\ndata:sec');
  receiveChunk('ond\n\n');

  expect(eventListeners.message.mock.calls).toEqual([['first'], ['second']]);
});

it('delivers a named event to the listener of that name', () => {
  const {eventListeners, receiveChunk} = openTestStream();

  receiveChunk('event:stopped\ndata:{}\n\n');

  expect(eventListeners.stopped.mock.calls).toEqual([['{}']]);
});

it('calls onClose once when the response ends', () => {
  const {request, onClose} = openTestStream();

  request.onloadend();
  jest.runAllTimers();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onClose after 45 s without data', () => {
  const {onClose} = openTestStream();

  jest.advanceTimersByTime(45_000);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('restarts the idle timeout on a keep-alive comment', () => {
  const {onClose, receiveChunk} = openTestStream();

  jest.advanceTimersByTime(30_000);
  receiveChunk(':\n\n');
  jest.advanceTimersByTime(30_000);

  expect(onClose).not.toHaveBeenCalled();
});

it('aborts the request without calling onClose when the caller closes the stream', () => {
  const {request, onClose, closeStream} = openTestStream();

  closeStream();
  jest.runAllTimers();

  expect(request.abort).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

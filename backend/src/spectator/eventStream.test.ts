import {IncomingMessage, ServerResponse} from 'node:http';
import {PassThrough} from 'node:stream';
import {encodeEvent, openEventStream} from './eventStream';

/** Opens a stream whose client reads nothing. */
function openTestStream() {
  jest.useFakeTimers();
  const socket = new PassThrough();
  const response = new ServerResponse(new IncomingMessage(socket));
  response.assignSocket(socket);
  return {socket, response, stream: openEventStream(response)};
}

it('keeps a line break in the data inside one field', () => {
  const event = encodeEvent('message', {name: 'Ana\n\nevent: stopped'});

  expect(String(event)).toBe(
    'event: message\ndata: {"name":"Ana\\n\\nevent: stopped"}\n\n',
  );
});

it('writes a comment every 15 seconds', () => {
  const {response} = openTestStream();
  const writeSpy = jest.spyOn(response, 'write');

  jest.advanceTimersByTime(30_000);

  expect(writeSpy.mock.calls).toEqual([[':\n\n'], [':\n\n']]);
});

it('stops its timer when the response closes', () => {
  const {response} = openTestStream();

  response.emit('close');

  expect(jest.getTimerCount()).toBe(0);
});

it('disconnects a client with more than 64 KB of unread output', () => {
  const {socket, stream} = openTestStream();
  stream.writeEvent(Buffer.alloc(65 * 1024));

  stream.writeEvent(encodeEvent('message', {}));

  expect(socket.destroyed).toBe(true);
});

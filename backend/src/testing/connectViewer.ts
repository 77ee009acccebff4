import {EventEmitter, on} from 'node:events';
import {EventSource} from 'eventsource';

/** Opens an event stream. Like a browser, it reconnects when the stream ends. */
export function connectViewer(url: string) {
  const source = new EventSource(url);
  const emitter = new EventEmitter();
  const events = on(emitter, 'event');
  source.addEventListener('message', ({data}) =>
    emitter.emit('event', {type: 'message', view: JSON.parse(data)}),
  );
  source.addEventListener('stopped', () =>
    emitter.emit('event', {type: 'stopped'}),
  );
  source.addEventListener('error', () =>
    emitter.emit('event', {type: 'disconnected'}),
  );

  return {
    async readEvent() {
      const {value} = await events.next();
      return value[0];
    },
    closeStream: () => source.close(),
  };
}

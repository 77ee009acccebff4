import {createParser} from 'eventsource-parser';
import type {EventStreamClient} from '../EventStreamClient';

/** The backend sends keep-alive comments, so a longer silence means a half-open connection. */
const IDLE_TIMEOUT_MS = 45_000;

/** React Native has no EventSource, and only its XMLHttpRequest delivers a partial response. */
export function createEventStreamClient(
  createRequest: () => XMLHttpRequest,
): EventStreamClient {
  return {
    openStream(url, {eventListeners, onClose}) {
      const request = createRequest();
      const parser = createParser({
        onEvent: ({event = 'message', data}) => eventListeners[event]?.(data),
      });
      let parsedLength = 0;
      let idleTimer = setTimeout(handleStreamEnd, IDLE_TIMEOUT_MS);

      function handleProgress(): void {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(handleStreamEnd, IDLE_TIMEOUT_MS);
        const chunk = request.responseText.slice(parsedLength);
        parsedLength += chunk.length;
        parser.feed(chunk);
      }

      function handleStreamEnd(): void {
        closeStream();
        onClose();
      }

      function closeStream(): void {
        clearTimeout(idleTimer);
        request.onprogress = null;
        request.onloadend = null;
        request.abort();
      }

      request.onprogress = handleProgress;
      request.onloadend = handleStreamEnd;
      request.open('GET', url);
      request.setRequestHeader('Accept', 'text/event-stream');
      request.send();
      return closeStream;
    },
  };
}

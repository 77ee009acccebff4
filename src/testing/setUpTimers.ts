// Jest runs this before each test file of the phone app.
import {TEST_STARTED_AT_MS} from '@wristpoint/domain/testing';

beforeEach(() => {
  jest.useFakeTimers({
    now: TEST_STARTED_AT_MS,
    // Sockets and WebAssembly loading depend on these.
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

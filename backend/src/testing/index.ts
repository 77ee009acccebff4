export {advanceClock} from './clock';
export * from './requests';
export * from './startTestBackend';
export * from './testMatch';

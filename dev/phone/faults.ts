// Replacements for any asynchronous method of a service.

export const INJECTED_FAULT_MESSAGE = 'Injected fault';

export function failCall(): Promise<never> {
  return Promise.reject(new Error(INJECTED_FAULT_MESSAGE));
}

export function hangCall(): Promise<never> {
  return new Promise(() => {});
}

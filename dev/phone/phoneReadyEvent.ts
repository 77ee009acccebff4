/** Dispatched on the iframe element of phone.html once its `window.phone` is set. */
export const PHONE_READY_EVENT = 'phoneready';

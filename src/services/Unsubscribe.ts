/** Removes the listener, or closes the stream, whose registration returned it. */
export type Unsubscribe = () => void;

/** Removes the listener that returned it. */
export type Unsubscribe = () => void;

/** Options of `click`. The delay exceeds the app's 1 s threshold even when the machine is under load. */
export const LONG_PRESS = { delay: 2500 };

/*
 * On a phone, a screen under another one keeps its layout. The browser's stack sets `display: none`,
 * in which FlashList measures every row as 0 high and so renders all of them.
 */
[aria-hidden='true'][style*='display: none']:has([data-testid='inbox-list']) {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, the default of `flexShrink` is 0. react-native-web sets it for views, but not for drawings. */
svg {
  flex-shrink: 0;
}

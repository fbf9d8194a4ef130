/*
 * In a browser, React Navigation hides a covered screen with `display: none`. FlashList then measures each row as
 * 0 px high and mounts all of them. On a phone a covered screen keeps its layout, which this rule reproduces.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * A phone keeps the layout of a screen that is out of view, and does not draw it. In a browser, Expo
 * Router draws the other tabs and gives a covered screen no size, at which a list renders every row.
 */
[inert] {
  display: flex !important;
  content-visibility: hidden;
}

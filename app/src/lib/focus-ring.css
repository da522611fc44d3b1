/* Drawn inside the control, where a card or a scroller can't crop it. The browser's two-tone ring shows on any colour. */
:focus-visible {
  outline-offset: -3px;
}

html {
  color-scheme: light dark;
}

* {
  scrollbar-width: none;
}

/*
 * A phone keeps the layout of a covered screen. The stack's `display: none` would measure every row of its
 * list at zero, and a scrolled list could then come back blank.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

@media (min-width: 600px) {
  html {
    display: flex;
    background: light-dark(#e8dfcf, #0c0a08);
  }

  html body {
    width: 390px;
    max-height: min(844px, 100% - 32px);
    margin: auto;
    border-radius: 28px;
    box-shadow:
      0 0 0 1px light-dark(#d5c9b4, #3a332a),
      0 16px 48px rgb(35 24 15 / 22%);
    /* Clips modals too: they are fixed-position children of the body. */
    contain: paint;
  }
}

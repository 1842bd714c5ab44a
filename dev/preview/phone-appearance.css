:root {
  --status-bar-height: 47px;
  --home-bar-height: 34px;
}

/* The smallest phones have a short status bar and no home bar. */
@media (max-width: 359px) {
  :root {
    --status-bar-height: 20px;
    --home-bar-height: 0px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

/* The camera cut-out and the home indicator show what the app must stay clear of. */
@media (min-width: 360px) and (max-width: 500px) {
  body::before,
  body::after {
    content: '';
    position: fixed;
    left: 50%;
    z-index: 100000;
    border-radius: 20px;
    pointer-events: none;
    transform: translateX(-50%);
  }

  body::before {
    top: 10px;
    width: 104px;
    height: 28px;
    background: #000;
  }

  body::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #858072;
  }
}

/* A phone shows no scroll bar track. */
* {
  scrollbar-width: none;
}

/* A phone draws no focus ring inside a text field, whose border shows the focus. */
input,
textarea {
  outline: none;
}

:root {
  color-scheme: dark;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

body {
  background: black;
  font-family: Geist_500Medium, system-ui, sans-serif;
}

/* A phone draws no scrollbar track and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/*
 * A browser reports env(safe-area-inset-*) as 0. These rules give the element that measures the
 * insets those of a phone with a home button or, in a tall window, with a home indicator.
 */
[style*="env(safe-area-inset-top)"] {
  padding: 20px 0 0 !important;
}

@media (min-height: 800px) {
  [style*="env(safe-area-inset-top)"] {
    padding: 59px 0 34px !important;
  }
}

@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

:root {
  color-scheme: light dark;
  background: var(--grouped);
  color: var(--text);
  font:
    500 100% / 1.5 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--tint);
  outline-offset: 2px;
}

h1 {
  font-size: 1.75rem;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1rem;
}

a {
  color: var(--tint);
}

small,
time {
  color: var(--secondText);
  font-size: 0.875rem;
}

small {
  display: block;
}

.second {
  color: var(--secondText);
}

.strong {
  font-weight: 700;
}

.caption {
  color: var(--secondText);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

/* What a rider wrote: its own line breaks and direction, and no stack of accents over its neighbours. */
.words {
  overflow: clip;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

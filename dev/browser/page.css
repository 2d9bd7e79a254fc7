/* Grows with its text, as a phone's multiline input does. */
textarea {
  field-sizing: content;
}

/* In a window wider than a phone, the app sits in a phone-sized frame. */
@media (min-width: 501px) {
  html body {
    --frame-height: min(844px, 100vh - 40px);
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #e6ebee;
  }

  body #root {
    flex: none;
    width: 390px;
    height: var(--frame-height);
    border-radius: 32px;
    box-shadow:
      0 0 0 8px #14181b,
      0 0 0 9px #475055,
      0 24px 60px rgb(0 0 0 / 30%);
    /* Clips to the frame, and holds fixed elements within it too. */
    contain: paint;
  }
}

@media (min-width: 501px) and (prefers-color-scheme: dark) {
  html body {
    background: #07090a;
  }
}

button,
.button,
input {
  min-height: 2.75rem;
  padding: 0 1rem;
  border-radius: 12px;
  font: inherit;
}

.button {
  display: grid;
  place-items: center;
  text-decoration: none;
}

button,
.button {
  flex-shrink: 0;
  border: 0;
  background: var(--tintWash);
  color: var(--tint);
  font-weight: 700;
  cursor: pointer;

  &.filled {
    background: var(--fill);
    color: var(--onFill);
  }

  &.danger {
    background: var(--dangerFill);
    color: var(--onFill);
  }

  &.plain {
    background: none;
  }

  &:enabled:hover {
    box-shadow: inset 0 0 0 2px var(--outline);
  }

  &:enabled:active {
    scale: 0.98;
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

input {
  border: 1px solid var(--outline);
  background: none;
  color: inherit;
  font-weight: 500;

  &::placeholder {
    color: var(--secondText);
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
  }
}

.field {
  display: grid;
  gap: 0.25rem;
  font-weight: 700;
}

.check {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem;
  border-radius: 12px;
  background: var(--field);
  cursor: pointer;

  input {
    flex: 0 0 1.25rem;
    accent-color: var(--fill);
  }
}

.chip {
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  background: var(--tintWash);
  color: var(--tint);
  font-size: 0.8125rem;
  font-weight: 700;

  &::first-letter {
    text-transform: uppercase;
  }

  &.warning {
    background: var(--warningWash);
    color: var(--warning);
  }
}

.failure {
  padding: 0.75rem 1rem;
  border-radius: 12px;
  background: var(--warningWash);
}

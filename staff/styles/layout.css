.stack {
  display: grid;
  align-content: start;
  gap: 1rem;
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 0.5rem;
}

.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;

  time {
    margin-inline-start: auto;
  }
}

.card {
  padding: clamp(1rem, 3vw, 1.5rem);
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
}

.rows {
  padding-block: 0.5rem;

  > * {
    display: grid;
    gap: 0.25rem;
    padding-block: 1rem;
  }

  > * + * {
    border-top: 1px solid var(--hairline);
  }
}

.empty {
  padding-block: 4rem;
  color: var(--secondText);
  text-align: center;
}

.skeleton {
  height: 12rem;
  opacity: 0.6;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  font-size: 1.25rem;
  font-weight: 700;

  svg {
    width: 2.25rem;
  }
}

.gate {
  display: grid;
  gap: 1.5rem;
  max-width: 30rem;
  margin-inline: auto;
  padding: 8vh 1rem 2rem;
}

.console {
  display: grid;
  align-items: start;
  gap: 1.5rem 2.5rem;
  max-width: 76rem;
  margin-inline: auto;
  padding: 1rem;
}

.side {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.75rem;

  nav {
    display: flex;
    flex-basis: 100%;
    flex-wrap: wrap;
    order: 1;
    gap: 0.25rem;
  }

  a {
    padding: 0.625rem 1rem;
    border-radius: 12px;
    color: var(--secondText);
    font-weight: 700;
    text-decoration: none;
  }

  a:hover {
    background: var(--highlight);
  }

  a[aria-current='page'] {
    background: var(--tintWash);
    color: var(--tint);
  }
}

.account small {
  display: none;
}

@media (width >= 60rem) {
  .console {
    grid-template-columns: 14rem 1fr;
    padding: 2rem;
  }

  .side {
    position: sticky;
    top: 2rem;
    display: grid;
    grid-template: auto 1fr auto / 100%;
    gap: 1.5rem;
    height: calc(100vh - 4rem);

    .brand {
      padding: 0.25rem 1rem;
    }

    nav {
      flex-flow: column;
      order: 0;
    }
  }

  .account small {
    display: block;
    padding-inline: 1rem;
  }
}

.columns {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem 1.5rem;

  > :first-child {
    flex: 3 1 20rem;
  }
}

.reports {
  display: grid;
  flex: 1 1 16rem;
  align-content: start;
  gap: 0.5rem;
  font-size: 0.875rem;
}

.exhibit {
  display: grid;
  gap: 0.5rem;
  padding: 1rem;
  border-radius: 12px;
  background: var(--field);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8rem, 1fr));
  gap: 0.5rem;

  /* Never cropped, since what was reported may be at the edge. */
  img,
  video,
  svg,
  .gone {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 8px;
    background: var(--highlight);
    object-fit: contain;
  }

  video {
    grid-column: 1 / -1;
    aspect-ratio: 16 / 9;
  }

  path {
    fill: none;
    stroke: var(--line);
    stroke-linecap: round;
    stroke-linejoin: round;
    stroke-width: 2;
  }

  .gone {
    align-content: center;
    padding: 0.5rem;
    text-align: center;
  }
}

.deciding {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0.5rem;
  padding: 1rem 0 0;
  border: solid var(--hairline);
  border-width: 1px 0 0;

  input {
    flex: 1 1 16rem;
  }
}

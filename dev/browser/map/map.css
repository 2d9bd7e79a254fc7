.map,
.map > .map-canvas {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
}

.map-credit {
  position: absolute;
  inset-inline-start: 0;
  margin: 6px 10px;
  padding: 1px 6px;
  border-radius: 8px;
  font:
    9px/14px MapText,
    sans-serif;
  opacity: 0.9;
  pointer-events: none;
}

/* A marker's own view decides whether it takes taps. */
.maplibregl-marker {
  pointer-events: none;
}

.maplibregl-marker > * {
  pointer-events: auto;
}

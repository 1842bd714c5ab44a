.preview-map-anchor {
  width: 0;
  height: 0;
  /* MapLibre's default gives each of 200 markers its own compositor layer. */
  will-change: auto !important;
}

.preview-map-anchor > * {
  position: absolute;
  pointer-events: none;
  user-select: none;
}

.preview-map-anchor > [role='button'] {
  pointer-events: auto;
  cursor: pointer;
}

.preview-map-badge {
  translate: -50% -50%;
}

@media (prefers-reduced-motion: no-preference) {
  .preview-map-pulse {
    animation: preview-map-pulse 1s steps(8) infinite alternate;
  }
}

@keyframes preview-map-pulse {
  to {
    opacity: 0.4;
  }
}

/* Without a GPU, Chromium crops the wrong edge of a WebGL canvas that an opaque panel overlaps.
   It does not crop a rotated one. */
.maplibregl-canvas {
  rotate: 0.001deg;
}

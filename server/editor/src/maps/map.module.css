.map:global(.leaflet-container) {
  --water: light-dark(#b3d8f0, #14293d);
  --land: light-dark(#f3f1e9, #292c32);

  border-radius: 6px;
  background: var(--water);
  font-family: inherit;

  /* Leaflet's panes and controls would otherwise cover the page header and dialogs. */
  isolation: isolate;

  & :global(.leaflet-bar) {
    overflow: hidden;
    border: none;
    border-radius: 6px;
    box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  }
}

.land,
.islets {
  fill: var(--land);
}

.hills {
  fill: light-dark(#dde9cf, #25332d);
}

.highlands,
.parks {
  fill: light-dark(#d1e2c0, #273b30);
}

.lakes {
  fill: var(--water);
}

.rivers,
.canals {
  stroke: var(--water);
}

.streets {
  stroke: light-dark(#ffffff, #444952);
}

.highways {
  stroke: light-dark(#ebd3a0, #5c5749);
}

.railways {
  stroke: light-dark(#9a9ca5, #747a86);
}

.label:global(.leaflet-tooltip) {
  padding: 0;
  border: none;
  background: none;
  box-shadow: none;
  color: light-dark(#383838, #e8e8e8);
  font-size: 11px;
  font-weight: 600;
  -webkit-text-stroke: 3px var(--land);
  paint-order: stroke;

  &::before {
    display: none;
  }
}

.pin {
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 35%));
}

.stop,
.vertex {
  box-sizing: border-box;
  border-radius: 50%;
  box-shadow: 0 1px 3px rgb(0 0 0 / 35%);
}

.stop {
  border: 2px solid #ffffff;
  background: var(--kumoji-accent);
  color: var(--kumoji-on-accent);
  font-size: 12px;
  font-weight: 700;
  line-height: 22px;
  text-align: center;
}

.vertex {
  border: 2px solid var(--kumoji-accent);
  background: #ffffff;

  /* Enlarges the target for a finger. */
  &::after {
    position: absolute;
    inset: -9px;
    content: '';
  }
}

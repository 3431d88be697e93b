* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
}

main {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow-y: auto;
}

h1 {
  margin: 0 0 2px;
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.27;
  letter-spacing: -0.4px;
}

p {
  margin: 0;
  color: var(--text-secondary);
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  position: fixed;
  top: max(16px, env(safe-area-inset-top));
  left: max(16px, env(safe-area-inset-left));
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 999px;
  background: var(--card);
  box-shadow: var(--floating-shadow);
  font-weight: 600;
}

/* The panel */

.panel {
  position: relative;
  display: grid;
  gap: 16px;
  padding: 24px max(16px, env(safe-area-inset-left))
    max(24px, env(safe-area-inset-bottom));
  border-radius: 22px 22px 0 0;
  background: var(--background);
  box-shadow: var(--floating-shadow);
}

.status {
  display: flex;
  align-items: center;
  gap: 16px;
}

.symbol {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--fill);
}

[data-state='live'] .symbol {
  background: var(--accent-fill);
  color: var(--accent);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--warning-fill);
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}

/* The map, which extends under the panel's rounded corners */

.map-frame {
  position: relative;
  flex: 1;
  min-height: 200px;
  margin-bottom: -22px;
}

#map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--fill);
  font-family: inherit;
}

#map .leaflet-tile-pane {
  filter: var(--tile-filter);
}

#map .leaflet-control-attribution {
  margin: 0 80px 30px max(16px, env(safe-area-inset-left));
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--card);
  color: var(--text-secondary);
}

#map .leaflet-control-attribution a {
  color: var(--accent);
}

#map .leaflet-control-zoom {
  margin: max(16px, env(safe-area-inset-top))
    max(16px, env(safe-area-inset-right));
  overflow: hidden;
  border: 0;
  border-radius: 999px;
  box-shadow: var(--floating-shadow);
}

#map .leaflet-control-zoom a,
#recenter {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-color: var(--separator);
  background: var(--card);
  color: var(--text);
  font:
    22px Inter,
    system-ui,
    sans-serif;
  cursor: pointer;
}

#map .leaflet-control-zoom a:is(:active, .leaflet-disabled),
#recenter:active {
  opacity: 0.65;
}

#recenter {
  position: absolute;
  right: max(16px, env(safe-area-inset-right));
  bottom: 38px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  box-shadow: var(--floating-shadow);
}

.marker-symbol {
  display: grid;
  place-items: center;
  height: 100%;
  border: 3px solid var(--marker-border);
  border-radius: 50%;
  background: var(--stale);
  color: var(--on-accent);
}

[data-state='live'] .marker-symbol {
  background: var(--accent);
  box-shadow: 0 0 0 12px var(--accent-overlay);
}

/* The states without a position show only a centred message */

body:not([data-state='live'], [data-state='stale']) .map-frame {
  display: none;
}

body:not([data-state='live'], [data-state='stale']) .panel {
  max-width: 22rem;
  margin: auto;
  box-shadow: none;
}

body:not([data-state='live'], [data-state='stale']) .status {
  flex-direction: column;
  text-align: center;
}

body:not([data-state='live'], [data-state='stale']) .brand {
  background: none;
  box-shadow: none;
}

@media (prefers-reduced-motion: no-preference) {
  [data-state='loading'] .symbol {
    animation: fade 0.9s ease-in-out infinite alternate;
  }
}

@keyframes fade {
  to {
    opacity: 0.35;
  }
}

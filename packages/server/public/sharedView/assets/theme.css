/* The app's font and colours. The values are those of packages/mobile/src/theme/. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular-latin.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold-latin.woff2');
}

:root {
  --background: #f6f7f6;
  --card: #ffffff;
  --fill: #e9ecea;
  --separator: #d5dad7;
  --text: #111614;
  --text-secondary: #59625e;
  --accent: #0b7a5b;
  --accent-fill: #e4f4ed;
  --accent-overlay: rgba(11, 122, 91, 0.14);
  --on-accent: #ffffff;
  --warning: #7a4e00;
  --warning-fill: #fff0cc;
  --stale: #6b7470;
  --marker-border: #ffffff;
  --floating-shadow: 0 2px 12px rgba(0, 0, 0, 0.18);
  --tile-filter: none;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1110;
    --card: #1b1f1d;
    --fill: #282e2b;
    --separator: #373e3a;
    --text: #f3f5f4;
    --text-secondary: #a3ada8;
    --accent: #3dd6a3;
    --accent-fill: #12332a;
    --accent-overlay: rgba(61, 214, 163, 0.16);
    --on-accent: #07130f;
    --warning: #f5c35b;
    --warning-fill: #382b0e;
    --stale: #8f9994;
    --tile-filter: invert(0.88) hue-rotate(180deg);
  }
}

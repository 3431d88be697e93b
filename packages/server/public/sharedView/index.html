<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="Live bike location" />
    <meta
      property="og:description"
      content="Shared with you through Spokewatch. No account needed."
    />
    <title>Shared bike · Spokewatch</title>
    <link rel="icon" href="assets/logo.svg" />
    <link rel="stylesheet" href="assets/leaflet/leaflet.css" />
    <link rel="stylesheet" href="assets/theme.css" />
    <link rel="stylesheet" href="assets/page.css" />
    <link rel="modulepreload" href="assets/bikeMap.js" />
    <link rel="modulepreload" href="assets/statusPanel.js" />
    <script id="settings" type="application/json">
      "SETTINGS_JSON"
    </script>
    <script defer src="assets/leaflet/leaflet.js"></script>
    <script type="module" src="assets/main.js"></script>
  </head>
  <body data-state="loading">
    <header class="brand">
      <img src="assets/logo.svg" alt="" width="16" height="20" />
      Spokewatch
    </header>

    <main>
      <div class="map-frame">
        <div id="map" role="region" aria-label="Map"></div>
        <button id="recenter" type="button" aria-label="Centre on bike">
          <svg class="icon"><use href="#icon-locate" /></svg>
        </button>
      </div>
      <section class="panel">
        <div class="status">
          <div class="symbol" aria-hidden="true">
            <svg class="icon"><use href="#icon-bike" /></svg>
          </div>
          <div>
            <h1 id="title" aria-live="polite">Finding the bike…</h1>
            <p id="description">This only takes a moment.</p>
          </div>
        </div>
        <p id="connection-notice" class="notice" role="alert" hidden>
          <svg class="icon" aria-hidden="true">
            <use href="#icon-cloud-off" />
          </svg>
          Connection lost. Trying again…
        </p>
        <noscript
          ><p class="notice">Turn on JavaScript to see the bike.</p></noscript
        >
      </section>
    </main>

    <template id="marker-template">
      <div class="marker-symbol" role="img" aria-label="The bike on the map">
        <svg class="icon"><use href="#icon-bike" /></svg>
      </div>
    </template>
    <template id="ended-template">
      <section class="panel">
        <div class="status" role="alert">
          <div class="symbol" aria-hidden="true">
            <svg class="icon"><use href="#icon-link-off" /></svg>
          </div>
          <div>
            <h1>This share has ended</h1>
            <p>Ask the bike's owner for a new link to see where it is.</p>
          </div>
        </div>
      </section>
    </template>

    <!-- Icons from Lucide, under the ISC licence. They are inline so that they also show without a connection. -->
    <svg hidden>
      <symbol id="icon-bike" viewBox="0 0 24 24">
        <path
          d="M12 17.5v-2.672a2 2 0 0 0-.586-1.414l-2.006-2.006a.5.5 0 0 1 .053-.754l3.116-2.337a.5.5 0 0 1 .716.123l1.113 1.67a2 2 0 0 0 1.664.89H17"
        />
        <circle cx="16" cy="5" r="1" />
        <circle cx="18.5" cy="17.5" r="3.5" />
        <circle cx="5.5" cy="17.5" r="3.5" />
      </symbol>
      <symbol id="icon-locate" viewBox="0 0 24 24">
        <path d="M2 12h3M19 12h3M12 2v3M12 19v3" />
        <circle cx="12" cy="12" r="7" />
        <circle cx="12" cy="12" r="3" />
      </symbol>
      <symbol id="icon-cloud-off" viewBox="0 0 24 24">
        <path
          d="M10.94 5.274A7 7 0 0 1 15.71 10h1.79a4.5 4.5 0 0 1 4.222 6.057M18.796 18.81A4.5 4.5 0 0 1 17.5 19H9A7 7 0 0 1 5.79 5.78M2 2l20 20"
        />
      </symbol>
      <symbol id="icon-link-off" viewBox="0 0 24 24">
        <path d="M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20" />
      </symbol>
    </svg>
  </body>
</html>

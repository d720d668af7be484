<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Coaching Planner</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; overscroll-behavior: none; }
      #root { display: flex; }
      /* In a browser the toast library's own views would take the pointer back. */
      body #passive-toast div { pointer-events: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

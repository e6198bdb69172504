<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#14151a" />
    <meta name="referrer" content="strict-origin" />
    <title>Heartwood</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="preload" href="/fonts/JetBrainsMono-Regular-latin.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/JetBrainsMono-Medium-latin.woff2" as="font" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>Heartwood needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Gleanleaf</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        font-synthesis: none;
        background: light-dark(#ece7da, #191a16);
      }
      #root {
        display: flex;
        /* A hidden toast lies below the window, where focus must not be able to scroll. */
        overflow: clip;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      :lang(ja),
      :lang(zh) {
        word-break: normal;
      }
    </style>
  </head>
  <body>
    <noscript>Gleanleaf needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

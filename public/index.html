<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background-color: #060913;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Waylight needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

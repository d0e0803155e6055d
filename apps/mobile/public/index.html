<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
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
      /* The navigator takes a covered screen out of the layout, where a list would lose its place. */
      [style*='display: none']:has(.keeps-layout) {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
        @supports not (content-visibility: hidden) {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript is required. / Cần bật JavaScript. / JavaScriptが必要です。</noscript>
    <div id="root"></div>
  </body>
</html>

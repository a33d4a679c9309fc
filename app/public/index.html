<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#7284FD" />
    <title>Binjari</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Binjari needs JavaScript. 자바스크립트를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>

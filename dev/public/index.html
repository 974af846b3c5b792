<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Kinora</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f0f23;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, as on a phone. At zero height FlashList would render every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script>
      window.sqliteModule = import('/sqlite/index.mjs').then((module) => module.default());
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

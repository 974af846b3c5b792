<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Watch with Kinora</title>
    <link rel="icon" href="/shared/logo.svg" />
    <link rel="stylesheet" href="/shared/base.css" />
    <link rel="stylesheet" href="/receiver/page.css" />
    <script type="module" src="/receiver/main.js"></script>
  </head>
  <body>
    <header><span class="brand">Kinora</span></header>
    <main>
      <noscript>Turn on JavaScript to watch here.</noscript>
      <div id="sign-in"></div>
      <section id="standby" class="standby" hidden>
        <div class="beacon" aria-hidden="true"><span></span></div>
        <div role="status">
          <h1 id="standby-heading"></h1>
          <p id="standby-message"></p>
        </div>
        <p id="receiver-name" class="receiver-name"></p>
        <button id="full-screen" class="button-secondary">Go full screen</button>
      </section>
      <section id="stage" class="stage" hidden>
        <video id="video" controls playsinline disablepictureinpicture></video>
        <div class="stage-heading">
          <h1 id="media-name" dir="auto"></h1>
          <p id="media-caption" dir="auto"></p>
        </div>
        <div class="stage-notice" role="status">
          <p id="stage-message" hidden></p>
          <button id="start-playback" class="button" hidden>Start watching</button>
        </div>
      </section>
    </main>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Send videos to Kinora</title>
    <link rel="icon" href="/shared/logo.svg" />
    <link rel="stylesheet" href="/shared/base.css" />
    <link rel="stylesheet" href="/upload/page.css" />
    <link rel="stylesheet" href="/upload/queue.css" />
    <script type="module" src="/upload/main.js"></script>
  </head>
  <body>
    <header>
      <span class="brand">Kinora</span>
      <p id="device-status" class="device-status" hidden></p>
    </header>
    <main>
      <noscript>Turn on JavaScript to send videos.</noscript>
      <div id="sign-in"></div>
      <div id="uploader" class="uploader" hidden>
        <section class="drop-zone" aria-labelledby="drop-heading">
          <div class="posters" aria-hidden="true">
            <span></span>
            <span></span>
            <span
              ><svg class="icon"><use href="/upload/icons.svg#arrow-up" /></svg
            ></span>
          </div>
          <h1 id="drop-heading" tabindex="-1">Drop videos here</h1>
          <p>Whole folders work too. Subtitles, posters and NFO files come along.</p>
          <div class="drop-actions">
            <button id="choose-files" class="button">
              <svg class="icon" aria-hidden="true"><use href="/upload/icons.svg#film" /></svg>
              Choose files
            </button>
            <button id="choose-directory" class="button-secondary">
              <svg class="icon" aria-hidden="true"><use href="/upload/icons.svg#folder" /></svg>
              Choose a folder
            </button>
          </div>
        </section>
        <p id="notice" class="notice" role="alert"></p>
        <section id="queue" class="queue" aria-labelledby="queue-heading" hidden>
          <div class="queue-header">
            <h2 id="queue-heading">Uploads</h2>
            <p id="queue-summary"></p>
          </div>
          <ul id="queue-list" class="card"></ul>
        </section>
        <p class="footnote">Files go straight to your phone over Wi-Fi. Keep Kinora open while sending.</p>
      </div>
      <p id="announcement" class="visually-hidden" role="status"></p>
    </main>
    <template id="row-template">
      <li class="row" tabindex="-1">
        <span class="row-tile" aria-hidden="true">
          <svg class="icon"><use /></svg>
          <img alt="" hidden />
        </span>
        <div class="row-text">
          <p class="row-name" dir="auto"></p>
          <progress max="1"></progress>
          <p class="row-detail"></p>
        </div>
        <div class="row-actions">
          <button class="button-secondary" data-action="retry">Retry</button>
          <button class="button-secondary" data-action="choose">Choose file</button>
          <button class="icon-button" data-action="cancel">
            <svg class="icon" aria-hidden="true"><use href="/upload/icons.svg#x" /></svg>
          </button>
          <svg class="icon row-check" aria-hidden="true"><use href="/upload/icons.svg#check" /></svg>
        </div>
      </li>
    </template>
  </body>
</html>

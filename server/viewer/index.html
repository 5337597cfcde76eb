<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <meta name="robots" content="noindex" />
    <meta name="format-detection" content="telephone=no" />
    <meta property="og:title" content="Design for your approval" />
    <meta property="og:description" content="See it in 3D, then approve it or ask for changes." />
    <title>Design for your approval</title>
    <link rel="icon" href="view/logo.svg" />
    <link rel="stylesheet" href="view/styles.css" />
    <script type="module" src="view/main.js"></script>
  </head>
  <body>
    <div id="app"></div>
    <!-- Shown while #app is empty, so it appears before the script has arrived. -->
    <main class="page loading">
      <div class="stage">
        <header class="stage-header">
          <div class="titles">
            <h1 class="eyebrow">Design for your approval</h1>
            <div class="skeleton skeleton-title"></div>
          </div>
        </header>
        <div class="loading-status" role="status">
          <img class="logo" src="view/logo.svg" alt="" />
          <p>Loading the design…</p>
          <noscript>Turn on JavaScript to see it.</noscript>
        </div>
      </div>
      <div class="sheet">
        <div class="stats">
          <div class="skeleton"></div>
          <div class="skeleton"></div>
          <div class="skeleton"></div>
        </div>
        <div class="skeleton"></div>
        <div class="response">
          <div class="skeleton"></div>
          <div class="actions">
            <div class="skeleton button"></div>
            <div class="skeleton button"></div>
          </div>
        </div>
      </div>
    </main>
  </body>
</html>

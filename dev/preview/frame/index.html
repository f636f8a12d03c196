<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tendnest preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main>
      <div class="bezel">
        <iframe
          title="The Tendnest app"
          src="/preview/phone/"
          allow="autoplay; fullscreen"
        ></iframe>
      </div>
      <div id="panel"></div>
    </main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tendnest</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system-bars" aria-hidden="true"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>

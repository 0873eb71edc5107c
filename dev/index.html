<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trimheight</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/page.css" />
  </head>
  <body>
    <iframe id="phone" title="Trimheight" src="./phone.html"></iframe>
    <aside id="panel" aria-label="Simulation"></aside>
  </body>
</html>

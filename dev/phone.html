<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trimheight</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #000;
        user-select: none;
      }
      #root {
        display: flex;
        height: 100dvh;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

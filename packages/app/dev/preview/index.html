<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Niyam</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
      /* On a desktop, draw a phone-sized frame. The transform keeps modals inside it. */
      @media (min-width: 600px) {
        html {
          background: light-dark(#e0e1e4, #000);
        }
        body {
          width: 400px;
          margin: auto;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

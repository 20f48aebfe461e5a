<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title</title>
    <style>
      body {
        max-width: 360px;
        margin: 0 auto;
        padding: 40px 24px;
        font:
          16px/1.5 system-ui,
          sans-serif;
        color: #1c1c1c;
        background: #fff;
      }
      small {
        font-weight: 600;
        color: #8a4b00;
      }
      h1 {
        margin: 4px 0;
        font-size: 24px;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        height: 48px;
        margin: 4px 0 12px;
        padding: 0 12px;
        border: 1px solid #767676;
        border-radius: 4px;
        font: inherit;
      }
      button {
        color: #fff;
        background: #1c1c1c;
      }
    </style>
  </head>
  <body>
    <small>Broker sandbox</small>
    <h1>$title</h1>
    $content
    <script>
      // The preview's iframe cannot observe a cross-origin navigation, so each page reports its own address.
      parent.postMessage({ url: location.href }, '*');
    </script>
  </body>
</html>

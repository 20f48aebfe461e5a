<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>How Niyam works</title>
    <style>
      body {
        margin: 0;
        background: #000;
      }
      video {
        position: fixed;
        width: 100%;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <video
      src="{% url 'tutorial-video' %}"
      aria-label="Captioned tour: pick a strategy from the library, backtest it, paper trade it, read an alert and run a scanner."
      autoplay
      controls
      muted
      playsinline
    ></video>
  </body>
</html>

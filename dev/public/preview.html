<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plumbline</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #controls details {
        position: fixed;
        left: 4px;
        bottom: 72px;
        z-index: 10000;
        padding: 4px 8px;
        border-radius: 8px;
        background: #ffe9a8;
        font: 12px sans-serif;
      }
      #controls div {
        display: flex;
        gap: 6px;
        margin: 6px 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="controls"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Plumbline stills</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script src="/dev/stills/page.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>

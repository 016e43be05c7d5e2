<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../../assets/icon/icon.svg" />
    <link rel="stylesheet" href="./shell.css" />
    <title>Oulfa preview</title>
  </head>
  <body>
    <iframe title="Oulfa" allow="autoplay; fullscreen"></iframe>
    <div id="controls"></div>
    <script type="module" src="./shell.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Wristpoint phone</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="manifest.open_in_tab" content="true" />
        <link rel="icon" href="/icon/32.png" />
        <title>Margent settings</title>
    </head>
    <body class="options">
        <script type="module" src="./main.tsx"></script>
    </body>
</html>

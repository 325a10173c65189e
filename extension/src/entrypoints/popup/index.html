<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Margent</title>
    </head>
    <body class="popup">
        <script type="module" src="./main.tsx"></script>
    </body>
</html>

<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="#F5F0E6" media="(prefers-color-scheme: light)" />
        <meta name="theme-color" content="#14110F" media="(prefers-color-scheme: dark)" />
        <title>Margent</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon-maskable.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #f5f0e6;
            }
            #root {
                display: flex;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #14110f;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Margent needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>

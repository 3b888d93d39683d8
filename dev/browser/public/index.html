<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        background: #0a0e14;
      }

      /* Shows until the bundle runs. */
      #root:empty::before {
        content: 'Building the preview. The first build takes about a minute.';
        position: fixed;
        inset: 24px;
        display: grid;
        place-items: center;
        text-align: center;
        color: #a3afbf;
        font:
          15px/20px system-ui,
          sans-serif;
        animation: fade-in 0.3s 2s backwards;
      }

      @keyframes fade-in {
        from {
          opacity: 0;
        }
      }

      #control-panel {
        scrollbar-width: thin;
        scrollbar-color: #2a3442 transparent;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yonna Drive</title>
    <link rel="icon" href="../../src/assets/brand/logo.svg" />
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
      * {
        scrollbar-width: none;
      }
      /* A phone's views do not shrink unless told to. */
      svg {
        flex-shrink: 0;
      }
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>

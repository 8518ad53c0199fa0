<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Twofold</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      * {
        -webkit-tap-highlight-color: transparent;
      }
      /* A multiline input on a phone grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* The browser would otherwise turn a drag on the handle into a scroll. */
      [data-testid='drag-handle'] {
        touch-action: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

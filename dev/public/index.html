<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0b0318;
      }
      #root {
        display: flex;
      }
      /* As on a phone: fields grow and draw their own focus, and a drag is not taken for a scroll. */
      textarea {
        field-sizing: content;
      }
      input,
      textarea {
        outline: none;
      }
      [aria-label^='Reorder'] {
        touch-action: none !important;
      }
      /* As a flex box, the Editor's list takes Chromium four times as long to lay out per keystroke. */
      form {
        display: block !important;
      }
      form > * {
        margin-inline: auto !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // An error before the app starts, such as a mistyped store script, would leave a blank page.
      addEventListener('error', ({ message }) => {
        const root = document.getElementById('root');
        if (!root.hasChildNodes()) root.innerText = message;
      });
    </script>
  </body>
</html>

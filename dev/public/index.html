<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wordlark</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone keeps the layout and scroll position of a covered screen; display: none does not. */
      [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A multiline field on a phone grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tallywell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles.css" />
    <style>
      @font-face {
        font-family: Rubik-Regular;
        src: url('/Rubik-Regular.ttf');
      }
      @font-face {
        font-family: Rubik-Medium;
        src: url('/Rubik-Medium.ttf');
      }
      @font-face {
        font-family: Rubik-SemiBold;
        src: url('/Rubik-SemiBold.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone, text in a row can shrink below the width of its longest word. */
      :where([dir]) {
        min-width: 0;
      }
      /* A phone draws no focus outline; the app's fields draw their own. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/settings.js"></script>
    <script src="/app.js"></script>
  </body>
</html>

<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rahle</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Phones draw no scrollbar gutter and no outline around a focused text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Desktop browsers resolve env(safe-area-inset-*) to 0. These are a 390 x 844 iPhone's values. */
      [style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      /* Occupies only the top inset, so it never covers a control. */
      #system-banner {
        position: fixed;
        inset: 4px 8px auto;
        width: calc(100% - 16px);
        height: 39px;
        padding: 0 14px;
        overflow: hidden;
        border: 0;
        border-radius: 14px;
        background: #1f2937;
        color: #fff;
        font: 13px system-ui;
        text-align: left;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

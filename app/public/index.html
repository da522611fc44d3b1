<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The colours are those of src/lib/theme.ts. */
      :root {
        --header: #005ac2;
        --background: #fefbff;
        --card: #f1f3fc;
        --bone: #e1e2ec;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --header: #0b2f66;
          --background: #121318;
          --card: #1e212b;
          --bone: #33363f;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: var(--background);
      }
      #root {
        display: flex;
      }
      #opening {
        flex: 1;
        font:
          500 17px/56px system-ui,
          sans-serif;
        text-align: center;
      }
      #opening header {
        padding: 0 16px 8px;
        background: var(--header);
        color: #fff;
      }
      #opening header::after {
        content: "";
        display: block;
        height: 44px;
        margin-top: 4px;
        border-radius: 22px;
        background: var(--background);
      }
      #opening div {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
        gap: 8px;
        padding: 16px;
      }
      #opening span {
        --block: linear-gradient(var(--bone) 0 0) no-repeat;
        height: 270px;
        border-radius: 12px;
        background:
          var(--block) 0 0 / 100% 170px,
          var(--block) 16px 186px / 40% 14px,
          var(--block) 16px 212px / 75% 14px,
          var(--block) 16px 238px / 55% 14px,
          var(--card);
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- This shows while the scripts arrive. The app's first drawing replaces it. -->
      <div id="opening">
        <header>Opening…<noscript> This app needs JavaScript.</noscript></header>
        <div role="progressbar" aria-label="Loading"><span></span><span></span><span></span><span></span></div>
      </div>
    </div>
  </body>
</html>

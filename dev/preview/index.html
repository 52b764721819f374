<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <title>Afterflash</title>
    <link rel="icon" href="/share/mark.svg" />
    <style>
      html {
        color-scheme: dark;
      }
      body {
        display: flex;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        background: #070b16;
      }
      #root {
        display: flex;
        flex: 1;
        overflow: clip;
        user-select: none;
      }
      #root * {
        scrollbar-width: none;
      }
      #root input {
        outline: none;
      }
      #panel {
        display: none;
      }

      @media (min-width: 800px) {
        body {
          gap: 48px;
          align-items: center;
          justify-content: center;
          background: #03050b;
        }
        #root {
          flex: none;
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 32px;
          box-shadow: 0 0 0 6px #1b2640;
        }
        #panel {
          display: block;
          width: 300px;
          max-height: 100dvh;
          overflow-y: auto;
          color: #c4cee2;
          font:
            13px Inter_400Regular,
            sans-serif;
        }
      }

      #panel h2 {
        margin: 20px 0 8px;
        color: #f2f5fb;
        font:
          15px SpaceGrotesk_600SemiBold,
          sans-serif;
      }
      #panel label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        margin: 4px 0;
        text-transform: capitalize;
      }
      #panel :is(select, button) {
        padding: 6px 10px;
        border: 0;
        border-radius: 8px;
        background: #1b2640;
        color: #f2f5fb;
        font: inherit;
        cursor: pointer;
      }
      #panel select {
        width: 170px;
      }
      #panel button {
        margin: 0 4px 4px 0;
        text-align: left;
      }
      #panel a {
        color: #5cd6ff;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel"></aside>
    <script src="/dev/browser.bundle?platform=web&dev=true" defer></script>
  </body>
</html>

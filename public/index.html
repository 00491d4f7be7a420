<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; margin: 0; background: #1a1b23; }
      body { overflow: hidden; overscroll-behavior: none; }
      #root { display: flex; }
      #root > svg { margin: auto; }
      * { scrollbar-width: thin; scrollbar-color: #404a58 transparent; }
      :focus-visible { outline: 3px solid #ffd93f; outline-offset: -2px; }
      #warm-ground :focus-visible { outline-color: #14161d; outline-offset: 2px; }
      input:focus-visible, textarea:focus-visible { outline: none; caret-color: #ffd93f; }
      [data-pressable] { touch-action: manipulation; -webkit-user-select: none; user-select: none; }
      [data-pressable]:not([aria-disabled]) { cursor: pointer; }
      @media (hover: hover) {
        [data-pressable]:not([aria-disabled]):hover { opacity: 0.92; }
      }
      [data-pressable]:not([aria-disabled]):active { opacity: 0.6; }
      @media (prefers-reduced-motion: reduce) {
        * { animation: none !important; transition: none !important; }
      }
    </style>
  </head>
  <body>
    <noscript>Foothold needs JavaScript. Switch it on and reload this page.</noscript>
    <main id="root">
      <svg width="96" height="96" viewBox="0 0 100 100" role="img" aria-label="Opening Foothold">
        <linearGradient id="warm" x2="1" y2="1"><stop stop-color="#ff7b2b" /><stop offset="1" stop-color="#ffd93f" /></linearGradient>
        <g fill="url(#warm)">
          <rect x="1" y="73" width="29" height="27" rx="11" />
          <rect x="35.5" y="53" width="29" height="47" rx="11" />
          <rect x="70" y="33" width="29" height="67" rx="11" />
        </g>
        <circle cx="84.5" cy="13.5" r="13.5" fill="#ffd93f" />
      </svg>
    </main>
  </body>
</html>

@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Space Grotesk';
  font-weight: 600;
  font-display: swap;
  src: url('SpaceGrotesk_600SemiBold.ttf');
}

/* The colours are those of components/theme.ts. */
:root {
  --background: #070b16;
  --panel: rgb(17 26 46 / 94%);
  --hairline: rgb(255 255 255 / 9%);
  --text: #f2f5fb;
  --text-secondary: #c4cee2;
  --text-muted: #9aa8c4;
  --accent: #5cd6ff;
  --on-accent: #04121c;
  --bolt: #ffd84d;
  --thunder-ring: #dce4f7;
  --display-font: 'Space Grotesk', system-ui, sans-serif;
  background: var(--background);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template: 'header' 'illustration' 1fr 'main' 'footer' / minmax(0, 26rem);
  justify-content: center;
  gap: 16px;
  min-height: 100svh;
  padding: 20px 24px;
  /* Clips the outer rings, which would otherwise make the page scroll. */
  contain: paint;
  color: var(--text);
  font:
    1.0625rem / 1.45 Inter,
    system-ui,
    sans-serif;
}

header {
  grid-area: header;
  display: flex;
  align-items: center;
  gap: 10px;
  font: 600 1.375rem var(--display-font);
}

main {
  grid-area: main;
  align-self: center;
  display: grid;
  gap: 16px;
}

h1 {
  font: 600 clamp(2rem, 1.6rem + 2.7vw, 3.5rem) / 1.08 var(--display-font);
  letter-spacing: -0.015em;
  text-wrap: balance;
}

p {
  color: var(--text-secondary);
  text-wrap: pretty;
}

dl {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--panel);
}

dl > :last-child {
  text-align: end;
}

dd {
  font: 600 1.0625rem / 1.4 var(--display-font);
}

dd::first-letter {
  text-transform: uppercase;
}

a {
  padding: 14px 24px;
  border-radius: 999px;
  outline-offset: 3px;
  background: var(--accent);
  color: var(--on-accent);
  font: 600 1.125rem / 1.5rem var(--display-font);
  text-align: center;
  text-decoration: none;
}

a:hover {
  filter: brightness(1.1);
}

a:active {
  opacity: 0.65;
}

dt,
.about,
footer {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.about,
footer {
  text-align: center;
  text-wrap: balance;
}

.illustration {
  grid-area: illustration;
  z-index: -1;
  width: 100%;
  height: 100%;
  min-height: 120px;
  contain: size;
  overflow: visible;
}

.ring {
  fill: none;
  stroke: var(--thunder-ring);
  vector-effect: non-scaling-stroke;
}

.bolt {
  fill: var(--bolt);
  stroke: var(--bolt);
  stroke-width: 4;
  stroke-linejoin: round;
}

.home {
  fill: var(--accent);
}

@media (min-width: 56rem) {
  body {
    grid-template: 'header header' 'main illustration' 1fr 'footer footer' / 26rem minmax(0, 30rem);
    column-gap: 8vw;
    padding: 40px;
  }

  main {
    gap: 24px;
  }

  .about,
  footer {
    text-align: start;
  }
}

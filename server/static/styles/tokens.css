/* Design tokens, the typeface and element defaults. The colours match the app's src/tokens. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-400.woff2') format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('inter-600.woff2') format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('inter-700.woff2') format('woff2');
}

:root {
  --background: #f5f8f9;
  --card-background: #ffffff;
  --control-background: #ebf0f2;
  --border: #e0e7ea;
  --input-border: #85909a;
  --text: #111b20;
  --secondary-text: #5b6570;
  --primary: #07736a;
  --primary-background: #e2f4f1;
  --on-primary: #ffffff;
  --info: #1d4ed8;
  --info-background: #e6edfc;
  --warning: #9a5b06;
  --warning-background: #fdf1dc;
  --danger: #c42525;
  --danger-background: #fdeaea;
  --success: #15733a;
  --success-background: #e3f5e9;
  --city-start: #07736a;
  --city-end: #063f45;
  --radius: 12px;
  --control-height: 44px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0a1013;
    --card-background: #151d21;
    --control-background: #1e282d;
    --border: #263238;
    --input-border: #64737c;
    --text: #e9eef0;
    --secondary-text: #9ba7b0;
    --primary: #3ccfc0;
    --primary-background: #10302e;
    --on-primary: #04211e;
    --info: #8fb2ff;
    --info-background: #18264a;
    --warning: #f5c15c;
    --warning-background: #382b10;
    --danger: #ff8f8f;
    --danger-background: #3d1a1c;
    --success: #6bdc95;
    --success-background: #12301f;
  }
}

[data-city='Melbourne'] {
  --city-start: #2b4fc0;
  --city-end: #1b2463;
}
[data-city='Brisbane'] {
  --city-start: #b4500f;
  --city-end: #6e2412;
}

/* A tone colours a pill, alert, avatar or icon tile. */
.tone-neutral {
  --tone: var(--secondary-text);
  --tone-background: var(--control-background);
}
.tone-primary {
  --tone: var(--primary);
  --tone-background: var(--primary-background);
}
.tone-info {
  --tone: var(--info);
  --tone-background: var(--info-background);
}
.tone-warning {
  --tone: var(--warning);
  --tone-background: var(--warning-background);
}
.tone-danger {
  --tone: var(--danger);
  --tone-background: var(--danger-background);
}
.tone-success {
  --tone: var(--success);
  --tone-background: var(--success-background);
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}
html {
  scroll-padding: 96px 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.43 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.29;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.5;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--primary);
  text-underline-offset: 2px;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}
.secondary {
  color: var(--secondary-text);
  font-weight: 400;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* The city's gradient under concentric rings. */
.city-gradient {
  background:
    url('rings.svg') var(--rings-position, right -70px bottom -130px) / var(--rings-size, 300px) no-repeat,
    linear-gradient(140deg, var(--city-start), var(--city-end)) var(--city-end);
  color: #ffffff;
}

import { PAGE_PATHS } from '@domain/accounts/privacyPolicy';

import { html, type Html } from './html';

export const HEADING_FONT_PATH = '/page-heading.ttf';

// The values are those of LOOK.md.
const STYLES = html`<style>
  @font-face {
    font-family: Lora;
    font-display: swap;
    src: url(${HEADING_FONT_PATH});
  }
  :root {
    color-scheme: dark;
    --page: #060913;
    --card: #0d1426;
    --text: #f5e9ce;
    --secondary: #c2b38e;
    --muted: #97a0b8;
    --accent: #f2b650;
    --border: #f2b65038;
    --danger: #f58c78;
  }
  @media (prefers-color-scheme: light) {
    :root {
      color-scheme: light;
      --page: #faf5ea;
      --card: #fffdf8;
      --text: #1d2033;
      --secondary: #5e5540;
      --muted: #62697d;
      --accent: #8a5606;
      --border: #8a560638;
      --danger: #b3382a;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    max-width: 680px;
    margin: auto;
    padding: 16px;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    position: relative;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: linear-gradient(#0a1024, #2b2338);
  }
  header svg {
    display: block;
    width: 100%;
    height: 140px;
  }
  header span {
    position: absolute;
    top: 16px;
    left: 20px;
    color: #f5e9ce;
    font:
      1.45rem Lora,
      serif;
  }
  h1 {
    margin: 24px 0 8px;
    font:
      2rem/1.2 Lora,
      serif;
  }
  h2 {
    margin: 32px 0 8px;
    color: var(--accent);
    font-size: 0.75rem;
    letter-spacing: 0.14em;
    text-transform: uppercase;
  }
  h3 {
    margin-bottom: 4px;
    font:
      1.2rem Lora,
      serif;
  }
  p {
    color: var(--secondary);
  }
  a {
    color: var(--accent);
    text-underline-offset: 3px;
  }
  .card {
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--card);
  }
  .card > div {
    padding: 16px;
  }
  .card > div + div {
    border-top: 1px solid var(--border);
  }
  form {
    display: grid;
    gap: 16px;
    margin-top: 24px;
    padding: 16px;
  }
  .field input,
  button {
    width: 100%;
    min-height: 52px;
    padding: 8px 16px;
    border-radius: 14px;
  }
  .field input {
    margin-top: 4px;
    border: 1px solid var(--muted);
    background: var(--page);
    color: inherit;
    font: inherit;
  }
  .checkbox {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
  }
  .checkbox input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: var(--accent);
  }
  button {
    border: 1px solid;
    background: none;
    color: var(--danger);
    font:
      1.2rem Lora,
      serif;
    cursor: pointer;
  }
  button:active {
    opacity: 0.7;
  }
  [role='alert'] {
    color: var(--danger);
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    margin-top: 24px;
  }
  footer a {
    padding: 12px;
  }
</style>`;

const LANDSCAPE = html`<svg
  aria-hidden="true"
  viewBox="0 0 650 140"
  preserveAspectRatio="xMaxYMax slice"
>
  <radialGradient id="glow">
    <stop stop-color="#f2b650" stop-opacity="0.5" />
    <stop offset="1" stop-color="#f2b650" stop-opacity="0" />
  </radialGradient>
  <circle cx="550" cy="34" r="110" fill="url(#glow)" />
  <path
    d="M70 72h0M190 30h0M255 62h0M350 70h0M455 20h0M486 52h0M606 18h0M630 56h0"
    stroke="#f5e9ce"
    stroke-width="2"
    stroke-linecap="round"
    opacity="0.7"
  />
  <path d="M550 16q2 16 16 18q-14 2-16 18q-2-16-16-18q14-2 16-18z" fill="#ffdf92" />
  <path d="M0 124l90-24 70 16 90-26 90 24 90-30 70 22 120-26 30 12v48H0z" fill="#1b1c33" />
  <path d="M0 134l340-4 110-14 52-26 48-30 42 38 58 20v22H0z" fill="#0d1426" />
  <path
    d="M492 138c70-8 76-20 48-30s18-22 10-42"
    fill="none"
    stroke="#f2b650"
    stroke-width="3"
    stroke-linecap="round"
    stroke-dasharray="0 8"
  />
</svg>`;

export function renderDocument(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Waylight</title>
        ${STYLES}
      </head>
      <body>
        <header>${LANDSCAPE}<span>Waylight</span></header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="${PAGE_PATHS.privacy}">Privacy policy</a>
          <a href="${PAGE_PATHS.deleteAccount}">Delete your account</a>
        </footer>
      </body>
    </html>`.markup;
}

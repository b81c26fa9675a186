import { LIGHT_PALETTE } from '@/tokens/colors';

import { html } from '../html/html';

const { content, secondary, border, background } = LIGHT_PALETTE;

/** Uses only system fonts, so printing needs no network. Each `article` sets `--accent` and `--accent-dark`. */
// prettier-ignore
export const CERTIFICATE_STYLES = html`<style>
  @page { size: A4; margin: 36pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    color: ${content}; font: 10pt/1.4 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  article + article { page-break-before: always; }
  .secondary, dt { color: ${secondary}; }

  header {
    position: relative; overflow: hidden; padding: 30pt 28pt; border-radius: 12pt; color: white;
    background: var(--accent) linear-gradient(135deg, var(--accent), var(--accent-dark));
  }
  header svg { position: absolute; top: 50%; right: -64pt; width: 240pt; height: 240pt; margin-top: -120pt; }
  header p { font-size: 8.5pt; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }
  h1 { margin-top: 2pt; font-size: 25pt; letter-spacing: -0.02em; }

  .recipient { padding: 28pt 28pt 24pt; text-align: center; }
  h2 { margin: 2pt 0; color: var(--accent); font-size: 27pt; line-height: 1.2; letter-spacing: -0.02em; }
  h3 { margin: 2pt 0; font-size: 16pt; line-height: 1.25; }
  .statement { margin-top: 16pt; }

  .totals { display: flex; margin-bottom: 14pt; padding: 14pt 0; border-radius: 10pt; background: ${background}; }
  .totals div { flex: 1; text-align: center; }
  .totals div + div { border-left: 1pt solid ${border}; }
  .totals dd { font-size: 20pt; font-weight: 700; line-height: 1.25; }
  .totals div:first-child dd { color: var(--accent); }
  dt { font-size: 8.5pt; }

  table { width: 100%; border-collapse: collapse; }
  tr, footer { page-break-inside: avoid; }
  th, td { padding: 7pt 8pt; border-bottom: 0.75pt solid ${border}; text-align: left; vertical-align: top; white-space: nowrap; }
  th { border-bottom: 1.25pt solid var(--accent); color: var(--accent); font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase; }
  .session { width: 100%; white-space: normal; }
  .session p { font-size: 9pt; }
  .hours { text-align: right; font-weight: 700; font-variant-numeric: tabular-nums; }
  .sum, footer { page-break-before: avoid; }
  .sum td { border: 0; font-weight: 700; white-space: normal; }

  footer { padding: 22pt 8pt 0; }
  footer dl { display: flex; justify-content: space-between; gap: 18pt; margin-bottom: 10pt; }
  footer dl div + div { flex: none; }
  footer dd { font-size: 9pt; font-weight: 600; }
  footer p { padding-top: 10pt; border-top: 0.75pt solid ${border}; font-size: 8pt; }
</style>`;

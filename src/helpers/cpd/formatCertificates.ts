import { LOGO_PATH } from '@/constants/logo';
import { t } from '@/i18n';
import { CITY_GRADIENTS } from '@/tokens/colors';

import { CERTIFICATE_STYLES } from './certificateStyles';
import { listCategoryTotals, sumHours } from './cpdHours';
import { type CpdRecord, type EventRecords, groupByEvent } from './cpdRecords';
import { html, type HtmlFragment } from '../html/html';
import { joinDetails } from '../text/joinDetails';
import { formatFullName } from '../text/names';
import { parseDate, toLocalTime } from '../time/eventTime';

const RING_RADII = [56, 84, 112];

const HEADER = html`<header>
  <svg viewBox="-120 -120 240 240" aria-hidden="true">
    <g fill="none" stroke="white" stroke-opacity="0.09" stroke-width="11">
      ${RING_RADII.map((radius) => html`<circle r="${radius}" />`)}
    </g>
    <path d="${LOGO_PATH}" transform="translate(-25 -25) scale(0.5)" fill="white" fill-rule="evenodd" />
  </svg>
  <p>${t('cpd.certificate.subtitle')}</p>
  <h1>${t('cpd.certificate.title')}</h1>
</header>`;

/** Returns a self-contained HTML document with one A4 certificate for each event in `records`. */
export function formatCertificates(records: CpdRecord[], now: Date): string {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('cpd.certificate.title')}</title>
        ${CERTIFICATE_STYLES}
      </head>
      <body>
        ${groupByEvent(records).map((eventRecords) => renderCertificate(eventRecords, now))}
      </body>
    </html>`.markup;
}

function renderCertificate(eventRecords: EventRecords, now: Date): HtmlFragment {
  const { event, records } = eventRecords;
  const [startColor, endColor] = CITY_GRADIENTS[event.city];
  return html`<article style="--accent: ${startColor}; --accent-dark: ${endColor}">
    ${HEADER} ${renderRecipient(eventRecords)}
    <dl class="totals">
      ${renderField(t('cpd.certificate.totalHours'), sumHours(records))}
      ${listCategoryTotals(records).map(({ category, hours }) => renderField(t(`cpd.category.${category}`), hours))}
    </dl>
    ${renderTable(eventRecords)} ${renderFooter(eventRecords, now)}
  </article>`;
}

function renderRecipient({ event, registration, records }: EventRecords): HtmlFragment {
  const { cpdNumber } = registration;
  return html`<section class="recipient">
    <p class="secondary">${t('cpd.certificate.introduction')}</p>
    <h2>${formatFullName(registration)}</h2>
    ${cpdNumber ? html`<p>${t('cpd.certificate.cpdNumber', { cpdNumber })}</p>` : null}
    <p class="secondary statement">${t('cpd.certificate.statement', { count: records.length })}</p>
    <h3>${event.name}</h3>
    <p>${joinDetails(event.venueName, parseDate(event.startDate).format('MMMM YYYY'))}</p>
  </section>`;
}

function renderTable({ registration, records }: EventRecords): HtmlFragment {
  // The sum is not a `tfoot`, which would repeat on every page.
  return html`<table>
    <thead>
      <tr>
        <th>${t('cpd.columns.date')}</th>
        <th>${t('cpd.certificate.session')}</th>
        <th>${t('cpd.columns.category')}</th>
        <th class="hours">${t('cpd.columns.hours')}</th>
      </tr>
    </thead>
    <tbody>
      ${records.map(renderRecord)}
      <tr class="sum">
        <td colspan="3">${t('cpd.certificate.total', { name: formatFullName(registration) })}</td>
        <td class="hours">${sumHours(records)}</td>
      </tr>
    </tbody>
  </table>`;
}

function renderRecord({ date, title, speakerNames, category, cpdHours }: CpdRecord): HtmlFragment {
  return html`<tr>
    <td>${parseDate(date).format('D MMM YYYY')}</td>
    <td class="session">
      <strong>${title}</strong>
      <p class="secondary">${speakerNames.join(', ')}</p>
    </td>
    <td>${t(`cpd.category.${category}`)}</td>
    <td class="hours">${cpdHours}</td>
  </tr>`;
}

function renderFooter({ event, registration }: EventRecords, now: Date): HtmlFragment {
  return html`<footer>
    <dl>
      ${event.cpdProvider ? renderField(t('cpd.certificate.provider'), event.cpdProvider) : null}
      ${renderField(t('cpd.certificate.issued'), toLocalTime(event, now).format('D MMMM YYYY'))}
      ${renderField(t('cpd.certificate.reference'), registration.id)}
    </dl>
    <p class="secondary">${t('cpd.certificate.disclaimer')}</p>
  </footer>`;
}

function renderField(label: string, value: string | number): HtmlFragment {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

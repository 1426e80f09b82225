import { expect, it } from 'vitest';
import { documentPrintable, paperForRegion, receiptPrintable } from '../index';
import { entry, line, parties, settings } from './fixtures';

const markup = (field: string) => `<b>${field} & "Zoë's"</style>`;
const escaped = (field: string) => `&lt;b&gt;${field} &amp; &quot;Zoë&#39;s&quot;&lt;/style&gt;`;
const filled = (...fields: string[]) => Object.fromEntries(fields.map((field) => [field, markup(field)]));
const payment = entry('payment', '40.00', '2027-01-06');
const markedUp = parties({
  business: { ...filled('contactDetails', 'howToPay'), name: markup('business') },
  client: filled('name', 'address', 'phone', 'email'),
  document: { ...filled('number', 'terms', 'notes'), lines: [line(markup('description'), '1', '100')] },
  entries: [payment],
});
const SHARED_FIELDS = ['business', 'contactDetails', 'name', 'address', 'phone', 'email', 'number'];

it.each([
  [
    'an invoice',
    documentPrintable(markedUp, settings),
    [...SHARED_FIELDS, 'howToPay', 'terms', 'notes', 'description'],
  ],
  ['a receipt', receiptPrintable(markedUp, payment.id, settings), SHARED_FIELDS],
])('prints every field of %s as typed', (_, { html }, fields) => {
  for (const field of fields) expect(html).toContain(`dir="auto">${escaped(field)}</span>`);
  expect(html).not.toMatch(/<b>|"<\/style>|Zoë's/);
});

it('keeps line breaks and adds no space around typed text', () => {
  expect(documentPrintable(parties(), settings).html).toContain('>12 Mill Lane\nhello@fern.example<');
});

it.each([
  ['INV-0007', 'INV-0007'],
  ['2027/01:#%0007', '2027-01-0007'],
  ['../..\\0007', '0007'],
  ['"A\'?*<|>\n0007', 'A-0007'],
  ['Nº 請求0007', 'Nº 請求0007'],
])('names the file for %j safely', (number, stem) => {
  const { fileName, html } = documentPrintable(parties({ document: { number } }), settings);
  expect(fileName).toBe(`${stem}.pdf`);
  expect(html).toContain(`<title>${stem}</title>`);
});

it.each([
  ['US', 'Letter'],
  ['ca', 'Letter'],
  ['PH', 'Letter'],
  ['GB', 'A4'],
  ['BR', 'A4'],
  [null, 'A4'],
])('prints in %s on %s', (region, paper) => {
  const { html } = documentPrintable(parties(), { ...settings, paper: paperForRegion(region) });
  expect(html).toContain(`size: ${paper};`);
});

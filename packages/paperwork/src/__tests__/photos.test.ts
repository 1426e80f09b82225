import { logoUrlFor } from '@baker/domain';
import { expect, it } from 'vitest';
import { documentPrintable, photosOn, receiptPrintable } from '../index';
import { entry, line, parties, settings } from './fixtures';

const LOGO = '10101010-0000-4000-8000-000000000001';
const payment = entry('payment', '1.00', '2027-01-06');
const pictured = parties({
  business: { logoUrl: logoUrlFor(LOGO) },
  document: {
    lines: [
      { ...line('Cake', '1', '10'), photoKey: 'cake' },
      line('Delivery', '1', '5'),
      { ...line('Buns', '1', '10'), photoKey: 'buns' },
      { ...line('Second cake', '1', '10'), photoKey: 'cake' },
    ],
  },
  entries: [payment],
});
const photos = new Map([
  [LOGO, 'data:image/webp;base64,logo'],
  ['cake', 'data:image/webp;base64,cake'],
]);
const sourcesIn = (html: string) =>
  [...html.matchAll(/<img[^>]* src="([^"]*)"/g)].map(([, source]) => source);

it('asks for each photo once, and for a receipt only the logo', () => {
  expect(photosOn('document', pictured).map(({ key }) => key)).toEqual(['cake', 'buns', LOGO]);
  expect(photosOn('receipt', pictured)).toEqual([{ key: LOGO, use: 'logo' }]);
});

it('puts each photo in its own row, and leaves out one that is not here', () => {
  const [top, , ...rows] = documentPrintable(pictured, { ...settings, photos }).html.split('<tr>');
  expect(sourcesIn(top)).toEqual([photos.get(LOGO)]);
  expect(rows.slice(0, 4).map(sourcesIn)).toEqual([[photos.get('cake')], [], [], [photos.get('cake')]]);
});

it('heads a receipt with the logo', () => {
  const { html } = receiptPrintable(pictured, payment.id, { ...settings, photos });
  expect(sourcesIn(html)).toEqual([photos.get(LOGO)]);
});

it('never fetches a logo from an address', () => {
  const elsewhere = parties({ business: { logoUrl: 'https://example.com/logo.png' } });
  expect(documentPrintable(elsewhere, { ...settings, photos }).html).not.toContain('example.com');
});

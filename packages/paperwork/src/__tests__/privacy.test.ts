import { expect, it } from 'vitest';
import { documentPrintable, receiptPrintable, reminderText } from '../index';
import { entry, format, line, parties, QUOTE, settings } from './fixtures';

const payment = entry('payment', '10.00', '2027-01-06');

function everythingSent(document, cost) {
  const lines = [{ ...line('Lemon drizzle', '4', '25.00'), ...cost }];
  const given = parties({ document: { ...document, lines }, entries: [payment] });
  return [
    documentPrintable(given, settings),
    receiptPrintable(given, payment.id, settings),
    reminderText(given, format, settings.today),
  ];
}

it.each([
  ['an invoice', {}],
  ['a quote', QUOTE],
])('sends the very same page, receipt and reminder for %s, whatever it cost', (_, document) => {
  const uncosted = everythingSent(document, {});
  for (const unitCost of ['7.3141', '99.0000'])
    expect(everythingSent(document, { unitCost, productKey: 'recipe' })).toEqual(uncosted);
});

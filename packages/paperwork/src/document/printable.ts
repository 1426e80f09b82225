import type { Day, Formatter, Statement } from '@baker/domain';
import { isPaymentExpected } from '../expected-payment';
import { html } from '../page/html';
import { type Fact, type Facts, masthead, overview, passage } from '../page/parts';
import { type PageSettings, type Printable, printable } from '../page/printable';
import type { Parties } from '../parties';
import { charges } from './charges';
import { payments } from './payments';
import { headlineOf, markOf } from './standing';

const WORDING = {
  invoice: { title: 'Invoice', client: 'Billed to' },
  quote: { title: 'Quote', client: 'Prepared for' },
} as const;

function dates({ document, ledger }: Statement, format: Formatter): Facts {
  const dated = (label: string, day: Day | undefined): Fact | false =>
    day !== undefined && { label, value: format.day(day) };
  const deadline =
    document.kind === 'invoice' ? dated('Due', document.dueDate) : dated('Valid until', document.validUntil);
  return [dated('Issued', document.issueDate), !ledger.cancelled && deadline];
}

/** A quote or an invoice. */
export function documentPrintable(
  { business, client, statement }: Parties,
  settings: PageSettings,
): Printable {
  const { format, today, photos } = settings;
  const { document } = statement;
  const wording = WORDING[document.kind];
  const passages = [
    isPaymentExpected(statement) && passage('How to pay', business.howToPay),
    passage('Notes', document.notes),
    passage('Terms', document.terms),
  ];
  const body = [
    masthead(business, photos, wording.title, document.number, markOf(statement, today)),
    overview(wording.client, client, headlineOf(statement, format), dates(statement, format)),
    charges(statement, settings),
    payments(statement, format),
    html`<div class="passages">${passages}</div>`,
  ];
  return printable(document.number, body, settings);
}

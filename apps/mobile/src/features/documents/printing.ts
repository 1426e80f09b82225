import type { Day, Formatter } from '@baker/domain';
import { documentPrintable, paperForRegion, type Printable, receiptPrintable } from '@baker/paperwork';
import type { DocumentDetail } from '@baker/store';
import { useRef } from 'react';
import { useFormat } from '@/data/business';
import { useAttempt } from '@/data/failure';
import { useRun, useStore } from '@/data/store';
import { useToday } from '@/data/today';
import { region } from '@/platform/region';
import { sharePdf } from '@/platform/share';

const paper = paperForRegion(region.code);

/** The document's own page, or the receipt of one of its entries. */
export function printableOf(
  detail: DocumentDetail,
  entryId: string | undefined,
  format: Formatter,
  today: Day,
): Printable {
  const settings = { format, paper, today };
  return entryId === undefined
    ? documentPrintable(detail, settings)
    : receiptPrintable(detail, entryId, settings);
}

export function useSharePdf(detail: DocumentDetail, entryId?: string): () => void {
  const store = useStore();
  const run = useRun();
  const format = useFormat();
  const today = useToday();
  const attempt = useAttempt();
  // A phone refuses a second share sheet while one is on its way.
  const sharing = useRef(false);

  const share = async (): Promise<void> => {
    const { id } = detail.statement.document;
    // Sharing a draft issues it, and the client's copy must not say Draft.
    if (detail.statement.status === 'draft') await run('stepDocument', { id, step: 'issue' });
    const issued = (await store.query('document', id)) ?? detail;
    await sharePdf(printableOf(issued, entryId, format, today), paper);
  };
  return () => {
    if (sharing.current) return;
    sharing.current = true;
    attempt(() => share().finally(() => (sharing.current = false)));
  };
}

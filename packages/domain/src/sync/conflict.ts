import type { Version } from '../records/registry';

type Write = Pick<Version, 'updatedAt' | 'writeId'>;

/** Which of two rival versions wins. The write id settles a tie the same way everywhere. */
export function isLaterWrite(write: Write, rival: Write): boolean {
  const lead = Date.parse(write.updatedAt) - Date.parse(rival.updatedAt);
  return lead === 0 ? write.writeId > rival.writeId : lead > 0;
}

export type Paper = 'A4' | 'Letter';

/** Whole points, because Android's printer takes no fractions. */
export const PAPER_POINTS: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_POINTS: number = 42;

const LETTER_REGIONS = new Set('AS BZ CA CL CO CR DO GT GU MP MX NI PA PH PR SV US VE VI'.split(' '));

export function paperForRegion(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.has(regionCode.toUpperCase()) ? 'Letter' : 'A4';
}

import type { PaperSize } from '../../services/documents';

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

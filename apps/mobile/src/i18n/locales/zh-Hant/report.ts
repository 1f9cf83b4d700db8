import type { ChineseMessages } from '../../messages';

export const report: ChineseMessages['report'] = {};

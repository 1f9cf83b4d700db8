import type { ChineseMessages } from '../../messages';

export const log: ChineseMessages['log'] = {};

import type { ChineseMessages } from '../../messages';

export const data: ChineseMessages['data'] = {};

import type { ChineseMessages } from '../../messages';

export const account: ChineseMessages['account'] = {};

import type { ChineseMessages } from '../../messages';

export const insights: ChineseMessages['insights'] = {};

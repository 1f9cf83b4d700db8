import type { ChineseMessages } from '../../messages';

export const labs: ChineseMessages['labs'] = {};

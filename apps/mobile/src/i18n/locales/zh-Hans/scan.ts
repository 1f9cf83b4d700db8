import type { ChineseMessages } from '../../messages';

export const scan: ChineseMessages['scan'] = {};

import type { ChineseMessages } from '../../messages';

export const medications: ChineseMessages['medications'] = {};

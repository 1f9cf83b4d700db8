import type { ChineseMessages } from '../../messages';

export const paywall: ChineseMessages['paywall'] = {};

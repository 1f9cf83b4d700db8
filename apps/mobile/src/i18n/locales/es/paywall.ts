import type { Messages } from '../../messages';

export const paywall: Messages['paywall'] = {};

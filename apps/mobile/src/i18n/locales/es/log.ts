import type { Messages } from '../../messages';

export const log: Messages['log'] = {};

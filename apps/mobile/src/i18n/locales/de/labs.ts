import type { Messages } from '../../messages';

export const labs: Messages['labs'] = {};

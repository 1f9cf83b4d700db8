import type { Messages } from '../../messages';

export const scan: Messages['scan'] = {};

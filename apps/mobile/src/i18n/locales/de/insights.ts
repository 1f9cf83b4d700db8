import type { Messages } from '../../messages';

export const insights: Messages['insights'] = {};

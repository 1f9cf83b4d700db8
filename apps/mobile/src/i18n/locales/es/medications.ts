import type { Messages } from '../../messages';

export const medications: Messages['medications'] = {};

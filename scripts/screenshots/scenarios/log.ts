import type { Scenario } from '../scenario';

// PLACEHOLDER
export const LOG_SCENARIOS: Scenario[] = [];

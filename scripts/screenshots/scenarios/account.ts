import type { Scenario } from '../scenario';

// PLACEHOLDER
export const ACCOUNT_SCENARIOS: Scenario[] = [];

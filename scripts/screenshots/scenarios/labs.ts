import type { Scenario } from '../scenario';

// PLACEHOLDER
export const LABS_SCENARIOS: Scenario[] = [];

import type { Scenario } from '../scenario';

// PLACEHOLDER
export const INSIGHTS_SCENARIOS: Scenario[] = [];

import type { Scenario } from '../scenario';

// PLACEHOLDER
export const REPORT_SCENARIOS: Scenario[] = [];

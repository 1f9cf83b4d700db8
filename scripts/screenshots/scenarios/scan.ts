import type { Scenario } from '../scenario';

// PLACEHOLDER
export const SCAN_SCENARIOS: Scenario[] = [];

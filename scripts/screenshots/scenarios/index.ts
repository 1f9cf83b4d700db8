import type { Scenario } from '../scenario';
import { ACCOUNT_SCENARIOS } from './account';
import { CHECK_SCENARIOS } from './check';
import { INSIGHTS_SCENARIOS } from './insights';
import { LABS_SCENARIOS } from './labs';
import { LOG_SCENARIOS } from './log';
import { REPORT_SCENARIOS } from './report';
import { SCAN_SCENARIOS } from './scan';
import { SETTINGS_SCENARIOS } from './settings';

export const SCENARIOS: Scenario[] = [
  ...CHECK_SCENARIOS,
  ...SCAN_SCENARIOS,
  ...LOG_SCENARIOS,
  ...INSIGHTS_SCENARIOS,
  ...LABS_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...ACCOUNT_SCENARIOS,
];

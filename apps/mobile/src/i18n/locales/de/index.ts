import type { Messages } from '../../messages';
import { account } from './account';
import { check } from './check';
import { common } from './common';
import { data } from './data';
import { diary } from './diary';
import { food } from './food';
import { insights } from './insights';
import { labs } from './labs';
import { log } from './log';
import { medications } from './medications';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { recipes } from './recipes';
import { report } from './report';
import { scan } from './scan';
import { settings } from './settings';

export const de: Messages = {
  account,
  check,
  common,
  data,
  diary,
  food,
  insights,
  labs,
  log,
  medications,
  onboarding,
  paywall,
  recipes,
  report,
  scan,
  settings,
};

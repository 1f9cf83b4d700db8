import type { TFunction } from 'i18next';
import type { PreviewDriver, Scenario } from '../scenario';

type Step = (driver: PreviewDriver, t: TFunction) => Promise<void>;

/** Opens Log, then runs `steps` in order. */
function createScenario(name: string, query: string, ...steps: Step[]): Scenario {
  return {
    name,
    query,
    async openScreen(driver, t) {
      await driver.openTab('Log');
      for (const runStep of steps) await runStep(driver, t);
    },
  };
}

const toggleFlare: Step = (driver, t) => driver.pressControl(t('log.flare'), 'switch');
const selectJoint: Step = (driver, t) =>
  driver.pressControl(t('diary.joints.right-bigToe'), 'checkbox');
const openPreviousDay: Step = (driver, t) => driver.pressControl(t('log.previousDay'));
const openCalendar: Step = (driver, t) => driver.pressControl(t('log.calendar.open', { date: '' }));
const openPreviousMonth: Step = (driver, t) => driver.pressControl(t('log.calendar.previousMonth'));
const openMedications: Step = (driver, t) => driver.pressControl(t('medications.title'));

export const LOG_SCENARIOS: Scenario[] = [
  createScenario('log-empty', 'sample=0'),
  createScenario('log-yesterday', 'sample', openPreviousDay),
  createScenario(
    'log-flare',
    'sample&premium',
    toggleFlare,
    (driver, t) => driver.pressControl(t('log.painValue', { pain: 7 }), 'radio'),
    selectJoint,
    (driver, t) => driver.pressControl(t('log.warningSigns'), 'switch'),
  ),
  createScenario(
    'log-carry-over',
    'sample',
    openPreviousDay,
    toggleFlare,
    selectJoint,
    (driver, t) => driver.pressControl(t('log.backToToday')),
  ),
  createScenario('log-calendar', 'sample&premium', openCalendar, openPreviousMonth),
  createScenario(
    'log-hidden-day',
    'sample',
    openCalendar,
    openPreviousMonth,
    openPreviousMonth,
    (driver) => driver.page.getByText('15', { exact: true }).click(),
  ),
  createScenario('log-food-entry', 'sample', openPreviousDay, (driver, t) =>
    driver.pressControl(`, ${t('food.verdicts.safe')}, `),
  ),
  createScenario('log-episodes', 'sample&premium', (driver, t) =>
    driver.pressControl(t('log.episodes.all')),
  ),
  createScenario('log-episode-detail', 'sample', (driver, t) =>
    driver.pressControl(t('log.episodes.maxPain', { pain: 8 })),
  ),
  createScenario('log-medications-empty', 'sample=0', openMedications),
  createScenario('log-medications', 'sample', openMedications),
  createScenario(
    'log-medication-new',
    'sample=0',
    openMedications,
    (driver, t) => driver.pressControl(t('medications.add')),
    (driver, t) => driver.pressControl(t('diary.otherMedication'), 'radio'),
    (driver, t) => driver.pressControl(t('common.save')),
  ),
  createScenario('log-medication-edit', 'sample', openMedications, (driver, t) =>
    driver.pressControl(t('diary.medications.allopurinol')),
  ),
];

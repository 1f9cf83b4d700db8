import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  tagline: 'Wissen, was auf dem Teller liegt und was Ihre Gicht auslöst.',
  features: {
    check: 'Lebensmittel anhand veröffentlichter Purinwerte prüfen',
    log: 'Tage und Anfälle mit wenigen Fingertipps festhalten',
    labs: 'Harnsäure verfolgen, auch offline',
  },
  accept: 'Verstanden',
};

import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  tagline: 'Wissen, was auf dem Teller liegt und was Ihren Anfällen vorausgeht.',
  features: {
    check: 'Lebensmittel anhand veröffentlichter Purinwerte prüfen',
    log: 'Tage und Anfälle durch Antippen eintragen',
    labs: 'Harnsäure im Blick behalten, auch offline',
  },
  accept: 'Verstanden',
};

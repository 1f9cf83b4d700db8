export const onboarding = {
  tagline: 'Know what is on your plate, and what comes before your flares.',
  features: {
    check: 'Check foods against published purine values',
    log: 'Log days and flares with a few taps',
    labs: 'Track your uric acid, even offline',
  },
  accept: 'I understand',
};

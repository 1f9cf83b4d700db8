import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  tagline: 'Sachez ce qu’il y a dans votre assiette et ce qui précède vos crises.',
  features: {
    check: 'Vérifiez vos aliments d’après des teneurs en purines publiées',
    log: 'Notez vos journées et vos crises en quelques gestes',
    labs: 'Suivez votre acide urique, même hors ligne',
  },
  accept: 'J’ai compris',
};

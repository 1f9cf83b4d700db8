import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  tagline: 'Conoce lo que hay en tu plato y qué desencadena tu gota.',
  features: {
    check: 'Consulta alimentos con valores de purinas publicados',
    log: 'Anota tus días y ataques con unos toques',
    labs: 'Sigue tu ácido úrico, incluso sin conexión',
  },
  accept: 'Entendido',
};

import type { Messages } from '../../messages';

export const onboarding: Messages['onboarding'] = {
  tagline: 'Conoce lo que hay en tu plato y lo que precede a tus ataques.',
  features: {
    check: 'Consulta alimentos con valores de purinas publicados',
    log: 'Anota tus días y ataques con unos toques',
    labs: 'Sigue la evolución de tu ácido úrico, incluso sin conexión',
  },
  accept: 'Entendido',
};

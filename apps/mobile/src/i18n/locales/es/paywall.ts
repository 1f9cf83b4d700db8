import type { Messages } from '../../messages';

export const paywall: Messages['paywall'] = {
  title: 'Premium',
  intro: 'Consultar alimentos siempre es gratis. Premium añade:',
  features: {
    scan: 'Escáner de platos y etiquetas',
    insights: 'Tus posibles detonantes',
    report: 'Informe PDF para tu médico',
    history: 'Historial de más de 30 días',
    sync: 'Tu diario en todos tus dispositivos',
  },
  insightsRequirement: 'Requiere 14 días anotados y dos ataques.',
  plan: 'Plan',
  plans: {
    premium_monthly: 'Mensual',
    premium_yearly: 'Anual',
  },
  prices: {
    premium_monthly: '{{price}} al mes',
    premium_yearly: '{{price}} al año',
  },
  subscribe: 'Suscribirme por {{price}}',
  loadingPrices: 'Cargando precios…',
  storeUnavailable: 'No se pudo conectar con la tienda. Revisa tu conexión e inténtalo de nuevo.',
  disclosure:
    'El pago se carga a tu cuenta de {{store}}. La suscripción se renueva sola por el mismo periodo y precio, salvo que la canceles al menos 24 horas antes de que termine. Cancela cuando quieras en tus suscripciones de {{store}}.',
  restore: 'Restaurar compras',
  signIn: '¿Ya tienes Premium? Inicia sesión',
  terms: 'Condiciones de uso',
  privacy: 'Política de privacidad',
  linkFailed: 'No se pudo abrir la página.',
  active: 'Premium está activo.',
  manage: 'Gestionar suscripción',
  continue: 'Continuar',
  outcomes: {
    failed: 'La compra no se completó. Inténtalo de nuevo o restáurala si ya pagaste.',
    pending: 'Tu pago está pendiente. Premium empezará cuando la tienda lo confirme.',
    unverified:
      'Aún no podemos confirmar tu compra. No la repitas: la app la comprueba cada vez que la abres.',
    nothingToRestore: 'No hay ninguna suscripción activa en esta cuenta de la tienda.',
    restoreFailed: 'No se pudieron restaurar tus compras. Revisa tu conexión e inténtalo de nuevo.',
  },
};

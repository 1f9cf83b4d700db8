import type { Messages } from '../../messages';

export const account: Messages['account'] = {
  title: 'Cuenta',
  section: 'Premium y sincronización',
  premiumActive: 'Activo',
  premiumOffer: 'Escáner, patrones, informes y más',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  signOutHint: 'Tu diario se queda en este teléfono.',
  signedIn: 'Sesión iniciada',
  notSignedIn: 'Sin sesión iniciada',
  appleAccount: 'Cuenta de Apple',
  intro:
    'Inicia sesión para usar Premium y tu diario en todos tus dispositivos. Todo lo demás funciona sin cuenta.',
  consent: 'Guardar mis datos de salud',
  consentDetail:
    'Acepto que mi diario, con ataques, medicamentos y análisis, se guarde en el servidor de la app para sincronizarlo. Puedo eliminarlo cuando quiera.',
  consentRequired: 'Activa esta opción para iniciar sesión.',
  email: 'Correo electrónico',
  emailHint: 'Te enviaremos un código. No necesitas contraseña.',
  invalidEmail: 'Revisa el correo electrónico.',
  sendCode: 'Enviar código',
  checkEmail: 'Revisa tu correo',
  codeSent: 'Enviamos un código a {{email}}. Es válido durante 10 minutos.',
  code: 'Código',
  invalidCode: 'Escribe los {{length}} dígitos del correo.',
  wrongCode: 'El código es incorrecto o caducó.',
  resendCode: 'Enviar otro código',
  codeResent: 'Te enviamos un código nuevo.',
  changeEmail: 'Usar otro correo',
  errors: {
    unreachable: 'No se pudo conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
    rateLimited: 'Demasiados intentos. Inténtalo más tarde.',
    sessionExpired: 'Vuelve a iniciar sesión. Tu diario sigue en este teléfono.',
    appleFailed: 'No se pudo iniciar sesión con Apple. Inténtalo de nuevo o usa tu correo.',
    storageFailed:
      'No se pudo usar el almacenamiento del teléfono. Comprueba que la pestaña Diario se abra y que haya espacio libre.',
    serverFailed: 'El servidor tiene un problema. Inténtalo más tarde.',
  },
  otherAccount: {
    title: '¿Cambiar al diario de esta cuenta?',
    message:
      'El diario de este teléfono no es de esta cuenta. Se ocultará y no se subirá. Expórtalo antes para conservar una copia.',
    export: 'Exportar antes',
    confirm: 'Cambiar de diario',
  },
  deleteAccount: {
    title: 'Eliminar la cuenta',
    message:
      'Se eliminarán para siempre tu cuenta y sus datos en el servidor. El diario se queda en este teléfono. La suscripción sigue hasta que la canceles en la tienda.',
    done: 'Tu cuenta se eliminó.',
  },
  deleteData: {
    title: 'Eliminar todos los datos',
    signedInMessage:
      'Tu diario se eliminará para siempre de este teléfono, del servidor y de tus otros dispositivos.',
    signedOutMessage:
      'Tu diario se eliminará para siempre de este teléfono. Si lo has sincronizado, la copia del servidor se conserva. Inicia sesión para eliminarla también.',
    serverFailedTitle: 'El servidor no confirmó la eliminación',
    serverFailedMessage:
      '{{cause}} También puedes eliminar los datos solo en este teléfono. Se cerrará tu sesión y la copia del servidor se conservará.',
    deviceOnly: 'Eliminar solo en este teléfono',
    inProgress: 'Eliminando…',
    done: 'Tus datos se eliminaron.',
    doneOnDevice: 'Tus datos se eliminaron de este teléfono.',
  },
  sync: {
    title: 'Sincronizar',
    now: 'Sincronizar ahora',
    inProgress: 'Sincronizando…',
    paused: 'Sincronización en pausa',
    lastSync: 'Última vez: {{date}}, {{time}}',
    never: 'Aún sin sincronizar',
    unsynced_one: '{{count, number}} cambio sin sincronizar',
    unsynced_other: '{{count, number}} cambios sin sincronizar',
    unreachable: 'Sin conexión con el servidor. La sincronización se reanudará sola.',
    premiumRequired: 'Para sincronizar necesitas Premium. Tus cambios se guardan en este teléfono.',
  },
};

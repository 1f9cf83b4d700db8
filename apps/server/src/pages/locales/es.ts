import type { PageTexts } from './en';

export const es: PageTexts = {
  languageName: 'Español',
  languageLabel: 'Idioma',
  contact: 'Contacto',
  privacy: {
    title: 'Política de privacidad',
    sections: {
      device: {
        heading: 'Tu diario se queda en tu teléfono',
        body: 'Puedes consultar alimentos y llevar tu diario sin una cuenta. El diario se guarda en tu teléfono y en su copia de seguridad, si usas una.',
      },
      account: {
        heading: 'Si activas la sincronización',
        body: 'Guardamos tu correo electrónico o tu identificador de inicio de sesión con Apple. Con tu consentimiento, guardamos también tu diario, incluidos los ataques, medicamentos, alimentos y análisis. Son datos de salud. Solo los usamos para mantener tus dispositivos al día. No están cifrados de extremo a extremo.',
      },
      purchases: {
        heading: 'Compras',
        body: 'Apple o Google gestiona el pago. Guardamos el identificador de la compra, el plan y su fecha de fin, y los comprobamos con la tienda. Nunca vemos los datos de tu tarjeta.',
      },
      photos: {
        heading: 'Fotos',
        body: 'La foto que escaneas se envía a nuestro servidor, se analiza y se descarta. No la guardamos ni la usamos para entrenar modelos. Los códigos de barras se leen en el teléfono con ML Kit de Google, que envía a Google datos del dispositivo, diagnósticos de uso y un identificador de instalación.',
      },
      logs: {
        heading: 'Registros de seguridad',
        body: 'Registramos las solicitudes y cuándo se crean o eliminan las cuentas. Los registros no contienen correos electrónicos, fotos ni entradas del diario. Usamos tu dirección IP para limitar abusos.',
      },
      sharing: {
        heading: 'Datos compartidos',
        body: 'No mostramos anuncios, no te rastreamos ni vendemos tus datos. Nuestros proveedores de alojamiento y correo solo tratan datos para prestar el servicio.',
      },
      retention: {
        heading: 'Cuánto tiempo guardamos los datos',
        body: 'Guardamos tus datos hasta que los eliminas. La eliminación es inmediata. Los datos de las copias de seguridad permanecen hasta que estas caducan y se vuelven a eliminar si se restaura una. Los registros de compra se conservan, sin vínculo con la cuenta eliminada.',
      },
      rights: {
        heading: 'Tus opciones',
        body: 'En Ajustes puedes exportar o eliminar tus datos, o eliminar tu cuenta. Cierra sesión para dejar de sincronizar. Puedes retirar tu consentimiento en cualquier momento y reclamar ante tu autoridad de protección de datos.',
      },
    },
  },
  terms: {
    title: 'Condiciones de uso',
    sections: {
      education: {
        heading: 'Solo con fines informativos',
        body: 'Esta app no ofrece consejo médico, diagnóstico ni tratamiento. Habla con tu médico antes de cambiar tu dieta o tus medicamentos. La fiebre o los escalofríos con una articulación caliente e hinchada requieren atención urgente.',
      },
      accuracy: {
        heading: 'Los resultados son estimaciones',
        body: 'Los valores de purinas proceden de tablas publicadas, y los alimentos reales varían. El escáner puede equivocarse y no debe usarse para detectar alérgenos. Un patrón no demuestra una causa.',
      },
      subscription: {
        heading: 'Premium',
        body: 'Premium es una suscripción mensual o anual que cobra App Store o Google Play al precio indicado antes de la compra. Se renueva automáticamente salvo que la canceles en tu cuenta de la tienda al menos 24 horas antes del fin del periodo. La tienda gestiona los reembolsos. Tu diario se conserva cuando termina Premium.',
      },
      account: {
        heading: 'Tu cuenta y tus datos',
        body: 'Tu diario te pertenece. No compartas tus códigos de acceso. No sobrecargues el servicio ni intentes acceder a datos de otras personas. Hay un límite diario de escaneos.',
      },
      liability: {
        heading: 'Disponibilidad y responsabilidad',
        body: 'La sincronización y el escáner pueden no estar disponibles en algún momento. En la medida en que la ley lo permita, la app se ofrece tal cual. Tus derechos como consumidor no se ven afectados.',
      },
    },
  },
  deleteAccount: {
    title: 'Eliminar tu cuenta',
    introduction:
      'Tu cuenta y tu diario sincronizado se eliminarán de nuestro servidor para siempre. El diario seguirá en tu teléfono hasta que elijas «Eliminar todos los datos» en Ajustes.',
    subscriptionNotice:
      'Eliminar tu cuenta no cancela la suscripción. Cancélala en App Store o Google Play.',
    appleNotice: 'Si iniciaste sesión con Apple, elimina tu cuenta en la app, en Ajustes → Cuenta.',
    emailLabel: 'Correo electrónico',
    sendCode: 'Enviarme un código',
    codeSent: 'Enviamos un código de 8 dígitos a:',
    codeLabel: 'Código',
    confirm: 'Eliminar mi cuenta para siempre',
    restart: 'Pedir un código nuevo',
    deleted: 'Tu cuenta y tu diario sincronizado se eliminaron.',
    noAccount: 'No hay ninguna cuenta con este correo electrónico.',
    errors: {
      invalidEmail: 'Revisa el correo electrónico.',
      invalidCode: 'El código es incorrecto o caducó. Revísalo o pide uno nuevo.',
      rateLimited: 'Demasiados intentos. Inténtalo más tarde.',
      unavailable: 'No funcionó. Inténtalo de nuevo en unos minutos.',
    },
  },
};

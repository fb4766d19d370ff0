import type { SpanishTexts } from '../Texts';

export const settings: SpanishTexts['settings'] = {
  title: 'Ajustes',
  sections: { rescue: 'Rescate', pro: 'Pro', safety: 'Seguridad y datos' },
  version: 'SOS Beacon {{version}}',
  safetyNotice: 'Aviso de seguridad',
  emergencyNumber: {
    title: 'Número de emergencia',
    body: 'El botón Llamar ofrece primero este número en este país. Solo un número que empieza por + vale también en el extranjero. La RCP siempre ofrece el número por defecto.',
    regionDefault: '{{service}} · Por defecto',
    custom: 'Otro número',
    customDetail: 'Por ejemplo, un equipo de rescate local',
    customChosen: 'Número elegido por ti. Toca para cambiarlo.',
    fieldLabel: 'Número de teléfono',
    hint: 'Solo los números oficiales de emergencia funcionan sin cobertura de tu operador.',
    errors: {
      empty: 'Escribe un número primero.',
      'forbidden-character': 'Un número de teléfono no puede llevar “{{character}}”.',
      'misplaced-plus': 'El + solo puede ir al principio.',
      'too-short': 'Un número de teléfono tiene al menos {{minLength}} dígitos.',
      'too-long': 'Un número de teléfono tiene como máximo {{maxLength}} dígitos. Este tiene {{length}}.',
    },
  },
  mesh: {
    title: 'Malla',
    confirmTitle: '¿Desactivar la malla?',
    confirmBody:
      'Estás enviando un mensaje. Sin la malla no llegará a más teléfonos ni recibirás respuestas. El envío continuará cuando vuelvas a activarla.',
    keepOn: 'Dejarla activa',
    turnOff: 'Desactivar',
  },
  accent: {
    title: 'Color de la app',
    names: {
      orange: 'Naranja',
      yellow: 'Amarillo',
      lime: 'Lima',
      green: 'Verde',
      cyan: 'Cian',
      blue: 'Azul',
      violet: 'Violeta',
      pink: 'Rosa',
    },
  },
  layout: {
    title: 'Editar Inicio',
    hint: 'Mantén presionada una casilla y arrástrala, o tócala y usa los botones.',
    position: 'posición {{position}} de {{total}}',
    moved: '{{name}} está ahora en la posición {{position}} de {{total}}.',
    earlier: 'Antes',
    later: 'Después',
    hide: 'Quitar de Inicio',
    show: 'Mostrar en Inicio',
    alwaysShown: 'Siempre en Inicio',
    hidden: 'Oculta',
    reset: 'Restablecer Inicio',
    wasReset: 'Inicio restablecido',
    lockedTitle: 'Organiza tu Inicio',
    lockedBody:
      'Con Pro puedes ordenar las casillas a tu gusto y ocultar las que no hacen falta en un rescate.',
  },
  privacy: {
    title: 'Privacidad',
    storageTitle: 'Solo se guarda en este teléfono',
    storageBody:
      'Los mensajes y ajustes se quedan en la app, fuera de las copias de seguridad. No hay cuenta, servidor, rastreo ni publicidad.',
    broadcastTitle: 'Quien esté cerca puede leer lo que envías',
    broadcastBody:
      'La malla, el QR y el sonido no van cifrados, para que cualquiera pueda recibirlos y ayudar. Eso incluye tu nombre y, si la compartes, tu ubicación. Otros teléfonos guardan el mensaje y lo reenvían.',
    bluetoothTitle: 'Bluetooth revela que tienes la app',
    bluetoothBody:
      'Con la malla activa, los dispositivos cercanos ven la app y un número aleatorio, pero no tu nombre ni tu ubicación. El número cambia cuando el teléfono está solo y no lleva mensajes.',
    sensorsTitle: 'No se graba nada',
    sensorsBody: 'La cámara y el micrófono solo buscan mensajes. No se guardan imágenes ni audio.',
    storeTitle: 'Pro se compra en la tienda',
    storeBody: {
      ios: 'Apple gestiona la compra y la restauración de Pro. La app nunca ve tus datos de pago.',
      android: 'Google Play gestiona la compra y la restauración de Pro. La app nunca ve tus datos de pago.',
    },
    nearbyTitle: 'Servicio Nearby de Google',
    nearbyBody:
      'Solo funciona mientras envías, reenvías o miras la pestaña Malla. Entonces los dispositivos cercanos pueden ver tu dirección Bluetooth permanente. Envía sus propias estadísticas de uso a Google, salvo que desactives Uso y diagnóstico en tus ajustes de Google.',
    translationsTitle: 'Traducciones',
    translationsBody:
      'Los textos en japonés y español son traducciones automáticas y pueden contener errores.',
  },
  licences: {
    title: 'Licencias',
    body: 'La app usa esta tipografía y estas bibliotecas de código abierto.',
    nameAndMore: '{{name}} y {{count}} más',
  },
  erase: {
    title: 'Borrar todo',
    heading: 'No se puede deshacer',
    deletedTitle: 'Se borra de este teléfono',
    deletedBody:
      'Todos los mensajes, tu nombre, los ajustes, los preajustes y los códigos guardados. Pro se bloquea hasta que lo restaures, sin pagar de nuevo.',
    stoppedTitle: 'Todo se detiene',
    stoppedBody:
      'Se detienen la luz, el sonido y los envíos. La malla queda desactivada hasta que aceptes de nuevo el aviso de seguridad.',
    keptTitle: 'Qué se conserva',
    keptBody:
      'Los números aleatorios de los mensajes se guardan 3 días, para que otros teléfonos no vuelvan a llenar tu buzón. No contienen texto, nombre ni ubicación. Los demás teléfonos conservan lo que les enviaste.',
    confirm: 'Mantén para borrar',
    done: 'Se borraron todos los datos.',
    openTitle: 'Tu petición de ayuda sigue abierta',
    openBody: 'Puede que te estén buscando. Si borras los datos, ya no podrás cerrarla.',
    sendSafe: 'Enviar “A salvo”',
    skipSafe: 'Omitir',
    safeWaitingTitle: '“A salvo” aún no llegó a ningún teléfono',
    safeWaitingBody:
      'Se está enviando y, si borras, se detiene. Si puedes, espera a tener un teléfono al alcance.',
    safeReached_one: '“A salvo” llegó a {{count}} teléfono',
    safeReached_many: '“A salvo” llegó a {{count}} de teléfonos',
    safeReached_other: '“A salvo” llegó a {{count}} teléfonos',
    safeReachedBody: 'Desde allí se reenvía, aunque borres tus datos.',
    fileUnreadableTitle: 'No se puede borrar el archivo guardado',
    fileUnreadableBody:
      'No se pudo abrir, así que solo se borra lo nuevo desde que se inició la app. Desinstala la app para borrar el archivo.',
    failures: {
      unchanged: { title: 'No se borró nada', text: 'Libera espacio y reintenta, o desinstala la app.' },
      incomplete: {
        title: 'El borrado no terminó',
        text: 'Pueden quedar restos. Libera espacio y reintenta, o desinstala la app.',
      },
    },
  },
};

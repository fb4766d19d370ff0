import type { SpanishTexts } from '../Texts';

export const mesh: SpanishTexts['mesh'] = {
  service: {
    title: 'Escuchando a teléfonos cercanos',
    body: 'Se reciben y reenvían peticiones de ayuda.',
    channelName: 'Malla activa',
    pausedTitle: 'No se buscan teléfonos cercanos',
    relaunchBody: 'Abre la app para volver a recibir peticiones de ayuda de teléfonos cercanos.',
  },
  platformLimit:
    'La malla conecta iPhone y Android con esta app, pero dos iPhone bloqueados no se encuentran: al enviar desde un iPhone, deja la app en pantalla.',
  phonesInRange_one: '{{count}} teléfono al alcance',
  phonesInRange_many: '{{count}} de teléfonos al alcance',
  phonesInRange_other: '{{count}} teléfonos al alcance',
  titles: {
    off: 'Malla desactivada',
    'permission-refused': 'Malla no disponible',
    'bluetooth-off': 'Bluetooth desactivado',
    'location-off': 'Ubicación desactivada',
    unsupported: 'Este teléfono no admite la malla',
    failed: 'La malla no se inició',
    searching: 'Aún nadie al alcance',
  },
  bodies: {
    off: 'Este teléfono no recibe ni reenvía peticiones de ayuda de teléfonos cercanos.',
    'permission-refused': {
      ios: 'Permite Bluetooth en Ajustes para llegar a teléfonos cercanos. Todo lo demás sigue funcionando.',
      android:
        'Permite Dispositivos cercanos en Ajustes para llegar a otros teléfonos. Todo lo demás sigue funcionando.',
    },
    'bluetooth-off': 'La malla necesita Bluetooth. También puedes activarlo en modo avión.',
    'location-off': 'Esta versión de Android solo encuentra teléfonos cercanos con la ubicación activada.',
    unsupported:
      'La malla necesita Bluetooth de bajo consumo. La luz, los sonidos y los mensajes por sonido o QR siguen funcionando.',
    failed:
      'La app lo sigue intentando. Prueba a apagar y encender Bluetooth. La luz, los sonidos y los mensajes por sonido o QR siguen funcionando.',
    searching: 'Este teléfono sigue buscando. Deja Bluetooth activado, también en modo avión.',
    connected: 'Las peticiones de ayuda se guardan y se reenvían, también con la pantalla apagada.',
  },
  badges: {
    off: 'Malla apagada',
    'permission-refused': 'Sin permiso',
    'bluetooth-off': 'Sin Bluetooth',
    'location-off': 'Sin ubicación',
    unsupported: 'Sin malla',
    failed: 'Falló la malla',
    searching: 'Malla activa',
    connected: '{{count}} cerca',
  },
  allow: 'Permitir',
  turnOn: 'Activar la malla',
  turnOnBluetooth: 'Activar Bluetooth',
  turnOnLocation: 'Activar ubicación',
};

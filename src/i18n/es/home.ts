import type { SpanishTexts } from '../Texts';

export const home: SpanishTexts['home'] = {
  title: 'SOS Beacon',
  groups: { signal: 'Hazte ver y oír', message: 'Mensajes' },
  tiles: {
    strobe: { title: 'Estrobo', detail: 'Destellos' },
    morse: { title: 'SOS morse', detail: 'Corto, largo, corto' },
    steady: { title: 'Pulsos', detail: 'Ritmo lento' },
    torch: { title: 'Linterna', detail: 'Luz fija' },
    marquee: { title: 'Letrero', detail: 'Texto grande' },
    sounds: { title: 'Sonidos', detail: 'Hazte oír' },
    send: { title: 'Enviar', detail: 'Mensaje' },
    receive: { title: 'Recibir', detail: 'Escuchar' },
    qr: { title: 'QR', detail: 'Ver código' },
    inbox: { title: 'Buzón', detail: 'Vacío' },
    cpr: { title: 'RCP', detail: 'Ritmo' },
    settings: { title: 'Ajustes', detail: 'Prepárate' },
  },
  unreadCount_one: '{{count}} sin leer',
  unreadCount_many: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  holdForSos: 'Mantén para SOS',
  holdForSosDetail: 'Luz, silbato y teléfonos cerca',
  beaconOnDetail: 'Toca para verla o detenerla',
  incident: {
    started: 'Empezó {{age}}',
    beaconInterrupted: 'Baliza interrumpida',
    resume: 'Reanudar',
    safe: 'A salvo',
  },
  storageFailed: 'No se pudieron abrir tus datos',
  storageFailedDetail:
    'Todas las señales funcionan, pero los mensajes y ajustes nuevos se perderán al cerrar la app.',
};

import type { SpanishTexts } from '../Texts';

export const receive: SpanishTexts['receive'] = {
  title: 'Recibir',
  tabs: { mesh: 'Malla', acoustic: 'Sonido', qr: 'Leer QR' },
  listening: 'Escuchando',
  bluetooth: 'Por Bluetooth',
  platformTransport: { ios: 'Por Wi-Fi, si está activo', android: 'Por Google Nearby' },
  transportStates: { on: 'Buscando', off: 'Apagado', refused: 'Sin permiso', unavailable: 'No disponible' },
  linkedPhones_one: '{{count}} teléfono',
  linkedPhones_many: '{{count}} de teléfonos',
  linkedPhones_other: '{{count}} teléfonos',
  carrying: 'Llevas para otros',
  messages_one: '{{count}} mensaje',
  messages_many: '{{count}} de mensajes',
  messages_other: '{{count}} mensajes',
  openInbox: 'Abrir buzón',
};

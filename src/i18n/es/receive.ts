import type { SpanishTexts } from '../Texts';

export const receive: SpanishTexts['receive'] = {
  title: 'Recibir',
  tabs: { mesh: 'Malla', acoustic: 'Sonido', qr: 'Leer QR' },
  listening: 'Escuchando',
  phonesInRange_one: 'teléfono al alcance',
  phonesInRange_many: 'de teléfonos al alcance',
  phonesInRange_other: 'teléfonos al alcance',
  carrying_one: 'Llevas {{count}} mensaje de otra persona',
  carrying_many: 'Llevas {{count}} de mensajes de otras personas',
  carrying_other: 'Llevas {{count}} mensajes de otras personas',
  openInbox: 'Abrir buzón',
};

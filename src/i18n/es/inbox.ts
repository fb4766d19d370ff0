import type { SpanishTexts } from '../Texts';

export const inbox: SpanishTexts['inbox'] = {
  title: 'Buzón',
  newCount_one: '{{count}} nuevo',
  newCount_many: '{{count}} nuevos',
  newCount_other: '{{count}} nuevos',
  manyNew: '{{limit}}+ nuevos',
  sections: { help: 'Necesitan ayuda', earlier: 'Anteriores' },
  unread: 'Sin leer',
  direct: 'directo',
  hopCount_one: '{{count}}\u00a0salto',
  hopCount_many: '{{count}} de saltos',
  hopCount_other: '{{count}}\u00a0saltos',
  distanceAndDirection: '{{distance}} al {{direction}}',
  hasPosition: 'Incluye ubicación',
  safeNow: 'Ya está a salvo',
  comingCount_one: '{{count}} persona va en camino',
  comingCount_many: '{{count}} de personas van en camino',
  comingCount_other: '{{count}} personas van en camino',
  ownReply: 'Dijiste: Voy en camino',
  deleted: 'Mensaje borrado',
  emptyTitle: 'No hay mensajes',
  emptyBody: 'Aquí verás los mensajes de quienes estén cerca.',
  emptyBodySearching:
    'Aquí verás los mensajes de quienes estén cerca. La malla está activa, aún sin teléfonos al alcance.',
  emptyBodyConnected_one:
    'Aquí verás los mensajes de quienes estén cerca. La malla está activa, con {{count}} teléfono al alcance.',
  emptyBodyConnected_many:
    'Aquí verás los mensajes de quienes estén cerca. La malla está activa, con {{count}} de teléfonos al alcance.',
  emptyBodyConnected_other:
    'Aquí verás los mensajes de quienes estén cerca. La malla está activa, con {{count}} teléfonos al alcance.',
  listenOrScan: 'Escuchar o leer QR',
};

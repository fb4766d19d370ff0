import type { SpanishTexts } from '../Texts';

export const billing: SpanishTexts['billing'] = {
  title: 'Pro',
  slogan: 'Pedir ayuda es gratis.',
  sloganEnding: 'Con Pro, a tu manera.',
  features: {
    freeText: 'Envía tu propio texto',
    light: 'Color y ritmo de la luz',
    tone: 'Cualquier tono y tempo',
    deterrents: 'Cascabel y ahuyentador',
    qrMaker: 'Crea QR sin conexión',
    marquee: 'Letrero propio y preajustes',
    layout: 'Inicio y color a tu gusto',
  },
  terms: 'Un solo pago. Sin suscripción ni cuenta.',
  buy: 'Comprar Pro',
  buyForPrice: 'Comprar Pro · {{price}}',
  restore: 'Restaurar compras',
  pending: 'Esperando aprobación',
  buyAgain: '¿Rechazado? Comprar de nuevo',
  waiting: 'Esperando a la tienda',
  unlocked: 'Ya tienes Pro',
  unlockOutcomes: {
    purchased: 'Gracias. También funciona sin conexión.',
    restored: 'Se restauró tu compra.',
    'already-owned': 'Ya lo tenías, así que no se te cobró de nuevo.',
    'write-failed': 'Aún no se guardó. Libera espacio y la app lo intentará de nuevo.',
  },
  otherOutcomes: {
    pending: 'Tu pago está pendiente. Pro se activará en cuanto se apruebe.',
    cancelled: 'Cancelado. No se te cobró nada.',
    'nothing-to-restore':
      'Esta cuenta de la tienda no compró Pro. Si lo compraste con otra, cambia a esa cuenta.',
    revoked:
      'Se quitó Pro: esta cuenta de la tienda no tiene la compra. Si lo compraste con otra cuenta, cámbiala y vuelve a restaurar.',
    'not-for-sale': 'La tienda no ofrece Pro ahora. Las funciones de rescate siguen siendo gratis.',
    unreachable: 'Sin conexión con la tienda. Las funciones de rescate siguen siendo gratis.',
    'timed-out': 'La tienda no respondió a tiempo. Las funciones de rescate siguen siendo gratis.',
    failed: 'No se pudo completar. Reintenta, o usa Restaurar compras si se te cobró.',
  },
};

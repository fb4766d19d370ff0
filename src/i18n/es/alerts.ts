import type { SpanishTexts } from '../Texts';

export const alerts: SpanishTexts['alerts'] = {
  channelName: 'Peticiones de ayuda',
  saved: 'En tu buzón',
  severalMessages_one: '{{count}} nueva petición de ayuda',
  severalMessages_many: '{{count}} de nuevas peticiones de ayuda',
  severalMessages_other: '{{count}} nuevas peticiones de ayuda',
  safe: '{{name}} está a salvo',
  anonymousSafe: 'Alguien avisa que está a salvo',
  reply: '{{name}} dice: Voy en camino',
  anonymousReply: 'Alguien dice: Voy en camino',
  reportedReply: '{{name}} dice: avisé a emergencias',
  anonymousReportedReply: 'Alguien dice: avisé a emergencias',
  repliedAfterSafe: 'Enviado antes de recibir tu “A salvo”',
  keepSignalling: 'Sigue con las señales',
};

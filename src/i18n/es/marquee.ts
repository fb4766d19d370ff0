import type { SpanishTexts } from '../Texts';

export const marquee: SpanishTexts['marquee'] = {
  title: 'Letrero',
  messageLabel: 'Mensaje',
  messages: { sos: 'SOS', help: 'AYUDA', custom: 'Tu texto' },
  preview: 'Vista previa: {{text}}',
  ownText: 'Tu texto',
  locked: 'Texto y preajustes',
  speed: 'Velocidad',
  speedValue: 'Velocidad {{speed}}',
  hint: 'Pon el teléfono de lado.\nUn toque largo detiene el letrero.',
  presetsEmpty: 'Escribe tu texto y guárdalo para usarlo con un toque.',
  announcements: { started: 'La pantalla muestra: {{text}}', stopped: 'El letrero se detuvo.' },
};

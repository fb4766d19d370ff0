import type { SpanishTexts } from '../Texts';

export const phoneTest: SpanishTexts['phoneTest'] = {
  title: 'Prueba',
  entryTitle: 'Prueba con otro teléfono',
  entryDetail: 'Prueba la malla, el sonido y el QR. No se alerta a nadie.',
  thisPhone: 'Este teléfono: {{name}}',
  waiting: 'Esperando otro teléfono',
  arrived: 'Llegó en {{seconds}} s',
  instructions: {
    mesh: 'Abre esta prueba también en el otro teléfono. No se alerta a nadie.',
    acoustic: 'Abre esta pestaña en cada teléfono. Uno emite un sonido fuerte y los demás escuchan.',
    qr: 'Lee este código desde la prueba del otro teléfono. Luego, al revés.',
  },
  next: 'Siguiente',
  play: 'Emitir sonido',
  scan: 'Leer un código',
  showCode: 'Mostrar mi código',
  busyTitle: 'Hay una señal activa',
  busyBody: 'La prueba no la interrumpe. Inténtalo después.',
};

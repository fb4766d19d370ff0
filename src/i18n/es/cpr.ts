import type { SpanishTexts } from '../Texts';

export const cpr: SpanishTexts['cpr'] = {
  title: 'Ritmo de RCP',
  modeLabel: 'Método',
  modes: { 'hands-only': 'Solo manos', '30:2': '30 : 2' },
  when: '¿No responde y no respira con normalidad?',
  steps: {
    call: { title: 'Llama primero', detail: 'Usa el altavoz y pide que traigan un desfibrilador.' },
    position: {
      title: 'Manos en el centro del pecho',
      detail: 'Pon a la persona boca arriba. Mantén tus brazos rectos.',
    },
    'hands-only': {
      title: 'Comprime fuerte al ritmo',
      detail: 'Hunde 5–6 cm en un adulto. No pares hasta que te releven.',
    },
    '30:2': {
      title: 'Comprime 30 veces y da 2 respiraciones',
      detail: 'Hunde 5–6 cm en un adulto. Da respiraciones si tienes formación.',
    },
  },
  push: {
    title: 'Comprime fuerte al ritmo',
    detail: 'En el centro del pecho, 5–6 cm en un adulto. 100 por minuto.',
  },
  breathe: {
    title: 'Da 2 respiraciones',
    detail: 'Cabeza hacia atrás, tapa la nariz y sopla hasta que suba el pecho.',
  },
  swap: 'Cambia si alguien puede relevarte',
  child: { title: 'Niño', detail: 'Una o dos manos, unos 5 cm de profundidad. Con ventilaciones: 30 : 2.' },
  baby: { title: 'Bebé', detail: 'Talón de una mano o dos pulgares, unos 4 cm. Con ventilaciones: 30 : 2.' },
  handPosition: 'Una mano sobre la otra, en la mitad inferior del esternón',
  keepGoing: 'Continúa',
  round: 'De 30 · ciclo {{roundNumber}}',
  breath: 'Soplo {{breathNumber}} de 2',
};

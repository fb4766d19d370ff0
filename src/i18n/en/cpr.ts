export const cpr = {
  title: 'CPR pacer',
  modeLabel: 'Method',
  modes: { 'hands-only': 'Hands only', '30:2': '30 : 2' },
  when: 'Not responding and not breathing normally?',
  steps: {
    call: { title: 'Call first', detail: 'Use speakerphone, and send someone for a defibrillator.' },
    position: {
      title: 'Hands on the centre of the chest',
      detail: 'Lay the person face up. Keep your arms straight.',
    },
    'hands-only': {
      title: 'Push hard on every beat',
      detail: '5–6 cm deep for an adult. Do not stop until help takes over.',
    },
    '30:2': {
      title: 'Push 30 times, then give 2 breaths',
      detail: '5–6 cm deep for an adult. Give breaths if you are trained.',
    },
  },
  push: {
    title: 'Push hard on every beat',
    detail: 'Centre of the chest, 5–6 cm deep for an adult. 100 a minute.',
  },
  breathe: {
    title: 'Give 2 breaths',
    detail: 'Tilt the head back, pinch the nose and blow until the chest rises.',
  },
  swap: 'Swap if someone can take over',
  child: { title: 'Child', detail: 'One or two hands, about 5 cm deep. Give breaths: 30 : 2.' },
  baby: { title: 'Baby', detail: 'Heel of one hand or two thumbs, about 4 cm deep. Give breaths: 30 : 2.' },
  handPosition: 'One hand on top of the other, on the lower half of the breastbone',
  keepGoing: 'Keep going',
  round: 'Of 30 · round {{roundNumber}}',
  breath: 'Breath {{breathNumber}} of 2',
} as const;

import type { SpanishTexts } from '../Texts';

export const details: SpanishTexts['details'] = {
  conditions: {
    children: 'Niños',
    trapped: 'Sin poder salir',
    cannotWalk: 'No puede caminar',
    bleeding: 'Sangrado',
    unconscious: 'Inconsciente',
  },
  personCount_one: '{{count}} persona',
  personCount_many: '{{count}} de personas',
  personCount_other: '{{count}} personas',
  manyPeople: '{{limit}}+ personas',
  groundFloor: 'Planta baja',
  upperFloor: 'Planta {{level}} sobre la baja',
  basement: 'Sótano {{level}}',
  battery: 'Batería {{percent}} %',
};

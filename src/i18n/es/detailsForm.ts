import type { SpanishTexts } from '../Texts';

export const detailsForm: SpanishTexts['detailsForm'] = {
  title: '¿Qué ocurre?',
  add: 'Añadir detalles',
  edit: 'Editar detalles',
  examples: 'Personas, heridas, planta',
  conditions: 'Marca lo que corresponda',
  people: {
    title: '¿Cuántas personas?',
    increase: 'Más personas',
    decrease: 'Menos personas',
    clear: 'Quitar el número de personas',
  },
  floor: {
    title: '¿Qué planta?',
    increase: 'Planta superior',
    decrease: 'Planta inferior',
    clear: 'Quitar la planta',
  },
};

import type { SpanishTexts } from '../Texts';

export const sms: SpanishTexts['sms'] = {
  textForHelp: 'SMS de ayuda',
  noPosition: 'Ubicación desconocida',
  failed: 'El SMS no se envió',
  failedDetail: 'Inténtalo donde haya cobertura, o llama.',
  contact: {
    title: 'Contacto de ayuda',
    fieldLabel: 'Número de móvil',
    hint: '“SMS de ayuda” escribe a este número. Déjalo vacío para elegir cada vez.',
    savedAs: 'Se guarda como {{phoneNumber}}',
    unknownCountry: 'Revisa el número y empieza con + y el prefijo del país.',
    invalidNumber: 'Ese número no existe. Revisa el prefijo del país y las cifras.',
  },
};

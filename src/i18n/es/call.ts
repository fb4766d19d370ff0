import type { SpanishTexts } from '../Texts';

export const call: SpanishTexts['call'] = {
  call: 'Llamar {{phoneNumber}}',
  callNow: 'Llamar al {{phoneNumber}}',
  confirm: {
    general: '¿Llamar a emergencias?',
    police: '¿Llamar a la policía?',
    ambulance: '¿Pedir una ambulancia?',
    fire: '¿Llamar a los bomberos?',
    'ambulance-fire': '¿Llamar a ambulancia y bomberos?',
    mountain: '¿Llamar a rescate de montaña?',
    sea: '¿Llamar a rescate marítimo?',
  },
  advice:
    'Inténtalo aunque no tengas cobertura. Una llamada de emergencia puede usar la red de otro operador.',
  otherNumbers: 'Otros números de tu región',
  services: {
    general: 'Emergencias',
    police: 'Policía',
    ambulance: 'Ambulancia',
    fire: 'Bomberos',
    'ambulance-fire': 'Ambulancia y bomberos',
    mountain: 'Rescate de montaña',
    sea: 'Rescate marítimo',
  },
  failed: 'Este dispositivo no puede llamar',
  failedDetail: 'Marca el {{phoneNumber}} en otro teléfono.',
};

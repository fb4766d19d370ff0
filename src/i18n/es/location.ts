import type { SpanishTexts } from '../Texts';

export const location: SpanishTexts['location'] = {
  title: 'Ubicación',
  live: 'En vivo',
  formats: { decimal: 'Grados decimales', minutes: 'Grados y minutos', mgrs: 'Cuadrícula MGRS' },
  copy: 'Copiar',
  copied: 'Copiado',
  copyFailed: 'No se pudo copiar',
  accuracy: 'Precisión',
  altitude: 'Altitud',
  age: 'Actualizada',
  unknown: 'Sin datos',
  advice: 'Di primero el formato. Luego lee despacio cada número y letra.',
  allow: 'Permitir ubicación',
  turnOn: 'Activar ubicación',
  notification: {
    title: 'Actualizando tu ubicación',
    body: 'Tu SOS lleva tu última ubicación aunque el teléfono esté bloqueado.',
  },
  problems: {
    undetermined: {
      title: 'Busca tu ubicación',
      body: 'Los satélites te ubican sin cobertura ni internet. Tu ubicación solo sale del teléfono en un mensaje que tú envíes.',
    },
    refused: {
      title: 'Ubicación sin permiso',
      body: 'Permite la ubicación en Ajustes para ver dónde estás. Todo lo demás sigue funcionando.',
    },
    'switched-off': {
      title: 'Ubicación desactivada',
      body: 'Activa Ubicación (Localización en iPhone) en los ajustes del teléfono. También funciona en modo avión.',
    },
    searching: {
      title: 'Buscando satélites',
      body: 'Mantén el teléfono quieto a cielo abierto. Sin cobertura puede tardar unos minutos.',
    },
    failed: {
      title: 'La ubicación no responde',
      body: 'Reintentando. Si sigue así, desactiva y activa la ubicación en los ajustes del teléfono.',
    },
    stale: {
      title: 'Tu ubicación es antigua',
      body: 'Puede que ya estés en otro lugar. Mantén el teléfono a cielo abierto para actualizarla.',
    },
    approximate: {
      title: 'Tu ubicación es aproximada',
      body: 'Sal a cielo abierto y revisa que esta app tenga activada la ubicación exacta o precisa.',
    },
  },
  compassPoints: {
    north: 'norte',
    'north-east': 'noreste',
    east: 'este',
    'south-east': 'sureste',
    south: 'sur',
    'south-west': 'suroeste',
    west: 'oeste',
    'north-west': 'noroeste',
  },
  veryClose: 'Muy cerca',
};

import type { SpanishTexts } from '../Texts';

export const beacon: SpanishTexts['beacon'] = {
  title: 'Baliza activa',
  offTitle: 'Baliza apagada',
  sos: 'SOS',
  callAdvice: 'Intenta llamar primero. Puede funcionar sin cobertura de tu operador.',
  off: 'Sin activar',
  light: 'Luz',
  lightDetails: {
    morse: 'SOS morse con el flash',
    alpine: 'Seis destellos y una pausa',
    screen: 'Sin flash. En pausa hasta que destelle la pantalla.',
  },
  whistle: 'Silbato',
  whistleSounding: 'Sonando',
  whistleWaiting: 'Esperando el altavoz',
  whistleQuiet: 'Pausa de {{count}} s. Escucha.',
  nearbyPhones: 'Teléfonos cerca',
  reached: 'Llegó a {{reachedCount}} · {{peerCount}} al alcance',
  powerSaving: 'Ahorrar batería',
  powerSavingDetail: 'Pantalla oscura, menos señales',
  powerSavingOffer: 'Ahorra batería ya',
  batteryLevel: 'Batería {{value}}%',
  remainingMinutes: 'aprox. {{count}} min a este ritmo',
  remainingHours: 'aprox. {{count}} h a este ritmo',
  flashScreen: 'Usar toda la pantalla',
  dimScreen: 'Oscurecer la pantalla',
  holdForControls: 'Mantén para ver los controles',
  showQr: 'Ver QR',
  whatPauses: {
    ios: 'Deja la app abierta. Con el iPhone bloqueado, cuenta solo con el silbato. Una llamada pausa el silbato.',
    android:
      'El flash, el silbato y la malla siguen con el teléfono bloqueado, pero tu ubicación no se actualiza. Una llamada pausa el silbato.',
  },
  stoppedTitle: 'La baliza está apagada',
  stoppedBody: 'Para pedir ayuda, mantén presionado el botón SOS en Inicio.',
  announcements: {
    started: 'Baliza activa. Pidiendo ayuda con luz, silbato y teléfonos cercanos.',
    stopped: 'Baliza detenida',
  },
};

import type { SpanishTexts } from '../Texts';

export const acoustic: SpanishTexts['acoustic'] = {
  sendTitle: 'Envío por sonido',
  playingTitle: 'Enviando por sonido',
  statuses: { playing: 'Sonando', finished: 'Terminado', stopped: 'Detenido' },
  noLocation: 'Sin posición',
  progress: 'Progreso',
  playedCount_one: 'Sonó una vez',
  playedCount_many: 'Sonó {{count}} de veces',
  playedCount_other: 'Sonó {{count}} veces',
  repeat: 'Repetir sin parar',
  playAgain: 'Repetir',
  sendAdvice:
    'El otro teléfono debe tener abierto Recibir, en Sonido. Apunta el altavoz hacia él. Tu teléfono no puede saber si lo oyó.',
  noMessageTitle: 'No suena nada',
  noMessageBody: 'Elige un mensaje en Enviar y luego elige Sonido.',
  chooseMessage: 'Elegir un mensaje',
  microphoneOn: 'Micrófono activo',
  microphoneStarting: 'Activando el micrófono',
  waiting: 'Esperando un mensaje',
  incoming: 'Recibiendo un mensaje',
  listenAdvice: 'No te muevas y apunta la parte inferior del teléfono hacia quien envía. No se graba nada.',
  decodeFailed: 'No se entendió. Pide que lo repitan.',
  repeated: 'Se oyó otra vez. Ya está en tu buzón.',
  deleted: 'Se oyó otra vez. Borraste este mensaje, así que no se guarda.',
  faint: {
    title: 'Señal débil. No te muevas',
    body: 'Cada repetición la aclara. Puede tardar unos minutos.',
  },
  listeningTitle: 'Escuchando',
  startListening: 'Escuchar',
  stopListening: 'Dejar de escuchar',
  notListening: {
    stopped: { title: 'Escucha detenida', body: 'Toca Escuchar para recibir un mensaje por sonido.' },
    'sound-playing': {
      title: 'Hay un sonido activo',
      body: 'El teléfono no puede sonar y escuchar a la vez. Al escuchar, el sonido se detiene.',
    },
    'permission-refused': {
      title: 'Micrófono sin permiso',
      body: 'Permite el micrófono para recibir mensajes por sonido. Todo lo demás sigue funcionando.',
    },
    failed: { title: 'Micrófono ocupado', body: 'Puede que lo esté usando una llamada u otra app.' },
  },
  announcements: { stopped: 'Envío por sonido detenido' },
};

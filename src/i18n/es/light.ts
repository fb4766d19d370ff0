import type { SpanishTexts } from '../Texts';

export const light: SpanishTexts['light'] = {
  title: 'Luz',
  modeLabel: 'Señal luminosa',
  modes: { strobe: 'Estrobo', morse: 'Morse', steady: 'Pulsos', torch: 'Linterna' },
  descriptions: {
    strobe: 'Destellos breves e intensos que se ven hasta de reojo.',
    morse: 'Tres cortos, tres largos, tres cortos. Señal mundial de auxilio.',
    steady: 'Destellos regulares que guían hasta ti a quien te busca.',
    torch: 'Luz fija. Usa la pantalla como lámpara.',
  },
  alwaysOn: 'Fija',
  rateValue: '{{rate}} Hz',
  holdHint: 'Un toque largo detiene la luz.',
  screen: { title: 'Pantalla', detail: 'Brillo máximo' },
  flash: {
    title: 'Flash',
    detail: 'Se ve desde más lejos',
    'no-flash': 'Este teléfono no tiene. Se usa la pantalla.',
    'camera-refused': 'Cámara sin permiso. Toca para abrir Ajustes.',
  },
  colour: {
    title: 'Color',
    names: { white: 'Blanco', amber: 'Ámbar', yellow: 'Amarillo', green: 'Verde', blue: 'Azul', red: 'Rojo' },
    custom: 'Otro color',
    pickerHint: 'El color es para la pantalla. El flash siempre es blanco.',
    hue: 'Tono',
    saturation: 'Intensidad',
    use: 'Usar color',
  },
  rate: {
    title: 'Destellos por segundo',
    redLimit:
      'El rojo se limita a 3 destellos por segundo, porque es el color con más riesgo de causar convulsiones.',
  },
  locked: 'Ritmo y preajustes',
  presets: {
    empty: 'Guarda un modo, color y ritmo para usarlos con un toque.',
    sheetTitle: 'Guardar preajuste',
    name: 'Nombre',
    duplicateName: 'Ya hay un preajuste con este nombre.',
  },
  warning: {
    title: 'Luz intermitente',
    body: 'Puede causar convulsiones a personas con epilepsia fotosensible. Avisa a quienes estén cerca y no apuntes a la cara.',
    confirm: 'Iniciar destellos',
  },
  lowBattery: {
    title: 'Batería al {{percent}}%',
    text: 'El sonido o el morse duran más que el estrobo o la luz fija.',
    morseText: 'El morse es buena opción. El sonido dura aún más.',
    useMorse: 'Cambiar a morse',
    running: 'Batería al {{percent}}%. El sonido o el morse duran más.',
    runningMorse: 'Batería al {{percent}}%. El sonido dura más.',
  },
  running: {
    flashOn: 'El flash está activo',
    aim: 'Apunta la parte trasera del teléfono hacia quien deba verte.',
    flashLost: 'Sin flash. Se usa la pantalla.',
  },
  announcements: {
    strobe: 'El estrobo está destellando.',
    morse: 'La luz está emitiendo SOS.',
    steady: 'La luz destella a ritmo lento.',
    torch: 'La luz está encendida.',
    screenFallback: 'El flash no está disponible. Se usa la pantalla.',
    stopped: 'La luz está apagada.',
  },
  notification: {
    channelName: 'Señal luminosa',
    title: 'La señal luminosa está activa',
    body: 'Toca para abrir la app y detenerla.',
  },
  torchStopFailed: 'El flash puede seguir encendido',
  torchStopFailedDetail: 'Cierra la app para apagarlo.',
};

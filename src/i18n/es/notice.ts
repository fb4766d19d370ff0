import type { SpanishTexts } from '../Texts';

export const notice: SpanishTexts['notice'] = {
  slogan: 'Hazte ver.{{separator}}Hazte oír.',
  sloganEnding: 'Incluso sin red.',
  callTitle: 'Llama primero a emergencias',
  callBody: 'Esta app no sustituye a los servicios oficiales de emergencia ni garantiza el rescate.',
  flashTitle: 'Luces intermitentes',
  flashBody: 'Pueden causar convulsiones a personas con epilepsia fotosensible.',
  dataTitle: 'Tus datos se quedan aquí',
  dataBody: {
    ios: 'Sin cuenta ni anuncios. A los teléfonos cercanos solo llega lo que tú envías.',
    android:
      'Sin cuenta ni anuncios. A los teléfonos cercanos solo llega lo que tú envías. Mientras envías o miras la pestaña Malla, también funciona el servicio Nearby de Google. Envía sus propias estadísticas de uso, salvo que desactives Uso y diagnóstico en tus ajustes de Google.',
  },
  acknowledge: 'Entendido',
};

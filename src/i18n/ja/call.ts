import type { JapaneseTexts } from '../Texts';

export const call: JapaneseTexts['call'] = {
  call: '{{phoneNumber}}に電話',
  callNow: '今すぐ{{phoneNumber}}に電話',
  confirm: {
    general: '緊急通報しますか？',
    police: '警察に電話しますか？',
    ambulance: '救急車を呼びますか？',
    fire: '消防に電話しますか？',
    'ambulance-fire': '消防・救急に電話しますか？',
    mountain: '山岳救助に電話しますか？',
    sea: '海難救助に電話しますか？',
  },
  advice: '圏外でも試してください。緊急通報は他社の回線でつながる場合があります。',
  otherNumbers: 'この地域のほかの番号',
  services: {
    general: '緊急通報全般',
    police: '警察',
    ambulance: '救急',
    fire: '消防',
    'ambulance-fire': '消防・救急',
    mountain: '山岳救助',
    sea: '海難救助',
  },
  failed: 'この機器では電話できません',
  failedDetail: 'ほかの電話から{{phoneNumber}}にかけてください。',
};

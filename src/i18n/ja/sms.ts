import type { JapaneseTexts } from '../Texts';

export const sms: JapaneseTexts['sms'] = {
  textForHelp: 'SMSで救助要請',
  noPosition: '位置は不明',
  failed: 'SMSは送信されていません',
  failedDetail: '電波のある場所でやり直すか、電話してください。',
  contact: {
    title: '緊急連絡先',
    fieldLabel: '携帯電話番号',
    hint: '「SMSで救助要請」の宛先です。空欄なら毎回選べます。',
    savedAs: '{{phoneNumber}} として保存します',
    unknownCountry: '番号を確かめ、+と国番号から入力してください。',
    invalidNumber: 'この番号は存在しません。国番号と数字を確かめてください。',
  },
};

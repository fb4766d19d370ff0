import type { JapaneseTexts } from '../Texts';

export const location: JapaneseTexts['location'] = {
  title: '現在地',
  live: '自動更新',
  formats: { decimal: '度（10進数）', minutes: '度・分', mgrs: 'MGRSグリッド' },
  copy: 'コピー',
  copied: 'コピーしました',
  copyFailed: 'コピーできませんでした',
  accuracy: '精度',
  altitude: '標高',
  age: '更新',
  unknown: '不明',
  advice: '最初に形式を伝え、数字と文字を1つずつゆっくり読み上げてください。',
  allow: '位置情報を許可',
  turnOn: '位置情報をオンにする',
  notification: { title: '現在地を更新中', body: '画面ロック中も、SOSに最新の現在地を反映します。' },
  problems: {
    undetermined: {
      title: '現在地を調べる',
      body: '圏外でも衛星で現在地がわかります。あなたがメッセージで送らない限り、外部には出ません。',
    },
    refused: {
      title: '位置情報の許可がありません',
      body: '現在地を表示するには、「設定」で位置情報を許可してください。ほかの機能は使えます。',
    },
    'switched-off': {
      title: '位置情報がオフです',
      body: 'スマホの「設定」で位置情報をオンにしてください。機内モードでも使えます。',
    },
    searching: {
      title: '衛星を探しています',
      body: '空が見える場所で、スマホを動かさずに待ってください。圏外では数分かかることがあります。',
    },
    failed: {
      title: '位置情報を取得できません',
      body: '再試行しています。直らないときは、スマホの「設定」で位置情報をオフにしてからオンにしてください。',
    },
    stale: {
      title: '現在地の情報が古いです',
      body: '今いる場所と違うかもしれません。空が見える場所で更新を待ってください。',
    },
    approximate: {
      title: 'おおよその現在地です',
      body: '空が見える場所に移動し、このアプリの「正確な位置情報」がオンか確認してください。',
    },
  },
  compassPoints: {
    north: '北',
    'north-east': '北東',
    east: '東',
    'south-east': '南東',
    south: '南',
    'south-west': '南西',
    west: '西',
    'north-west': '北西',
  },
  veryClose: 'すぐ近く',
};

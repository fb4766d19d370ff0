import type { JapaneseTexts } from '../Texts';

export const home: JapaneseTexts['home'] = {
  title: 'SOS Beacon',
  groups: { signal: '光と音で知らせる', message: 'メッセージ' },
  tiles: {
    strobe: { title: 'ストロボ', detail: '速い点滅' },
    morse: { title: 'モールス', detail: '光でSOS' },
    steady: { title: '点滅', detail: 'ゆっくり' },
    torch: { title: '点灯', detail: '懐中電灯' },
    marquee: { title: '電光掲示板', detail: '大きな文字' },
    sounds: { title: 'サウンド', detail: '音で知らせる' },
    send: { title: '送信', detail: 'メッセージ' },
    receive: { title: '受信', detail: '待ち受け' },
    qr: { title: 'QR', detail: 'コードを表示' },
    inbox: { title: '受信箱', detail: '0件' },
    cpr: { title: '心肺蘇生', detail: 'リズム' },
    settings: { title: '設定', detail: '出発前の準備' },
  },
  unreadCount_other: '未読{{count}}件',
  holdForSos: '長押しでSOS',
  holdForSosDetail: 'ライト・ホイッスル・近くのスマホ',
  beaconOnDetail: 'タップして確認・停止',
  incident: {
    started: '開始：{{age}}',
    beaconInterrupted: 'SOSの発信が中断',
    resume: '再開',
    safe: '無事です',
  },
  storageFailed: '保存データを開けませんでした',
  storageFailedDetail: '合図はすべて使えます。新しいメッセージと設定は、アプリを終了すると消えます。',
};

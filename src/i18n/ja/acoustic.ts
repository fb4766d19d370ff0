import type { JapaneseTexts } from '../Texts';

export const acoustic: JapaneseTexts['acoustic'] = {
  sendTitle: '音波で送信',
  playingTitle: '音波で送信中',
  statuses: { playing: '再生中', finished: '再生完了', stopped: '停止中' },
  noLocation: '位置なし',
  progress: '進行状況',
  playedCount_other: '{{count}}回再生しました',
  repeat: '止めるまで繰り返す',
  playAgain: 'もう一度',
  sendAdvice:
    '相手に「受信」の「音波」を開いてもらい、スピーカーを向けてください。届いたかどうかは確認できません。',
  noMessageTitle: '再生していません',
  noMessageBody: '「送信」でメッセージを選び、「音波」を選んでください。',
  chooseMessage: 'メッセージを選ぶ',
  microphoneOn: 'マイク作動中',
  microphoneStarting: 'マイクを準備中',
  waiting: 'メッセージを待っています',
  incoming: 'メッセージを受信中',
  listenAdvice: 'スマホの下側を相手に向け、動かさないでください。録音はしません。',
  decodeFailed: '聞き取れません。再送信を頼んでください。',
  repeated: '同じメッセージです。すでに受信箱にあります。',
  deleted: '削除したメッセージです。保存はしません。',
  faint: {
    title: '信号が弱いです。動かないでください',
    body: '繰り返すたびに聞き取りやすくなります。数分かかることがあります。',
  },
  listeningTitle: '聞き取り中',
  startListening: '受信を開始',
  stopListening: '受信を停止',
  notListening: {
    stopped: { title: '受信を停止中', body: '音波のメッセージを受け取るには、受信を開始してください。' },
    'sound-playing': {
      title: '音を再生中です',
      body: '再生と受信は同時にできません。受信を始めると音は止まります。',
    },
    'permission-refused': {
      title: 'マイクがオフです',
      body: '音波で受信するには、マイクを許可してください。ほかの機能は使えます。',
    },
    failed: { title: 'マイクを使えません', body: '通話やほかのアプリが使用中かもしれません。' },
  },
  announcements: { stopped: '音波での送信を停止しました' },
};

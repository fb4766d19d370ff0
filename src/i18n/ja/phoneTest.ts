import type { JapaneseTexts } from '../Texts';

export const phoneTest: JapaneseTexts['phoneTest'] = {
  title: '通信テスト',
  entryTitle: 'ほかのスマホとテスト',
  entryDetail: 'メッシュ・音波・QRを試します。誰にも通知されません。',
  thisPhone: 'このスマホ: {{name}}',
  waiting: 'ほかのスマホを待っています',
  arrived: '{{seconds}}秒で届きました',
  instructions: {
    mesh: '相手のスマホでもこのテストを開いてください。誰にも通知されません。',
    acoustic: '全員がこのタブを開きます。1台が大きな音を鳴らし、ほかのスマホが聞き取ります。',
    qr: '相手のテスト画面でこのコードを読み取ります。次に交代してください。',
  },
  next: '次へ',
  play: 'テスト音を鳴らす',
  scan: 'コードを読み取る',
  showCode: '自分のコードを表示',
  busyTitle: '信号を発信中です',
  busyBody: 'テストで信号は止めません。終わってからお試しください。',
};

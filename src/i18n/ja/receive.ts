import type { JapaneseTexts } from '../Texts';

export const receive: JapaneseTexts['receive'] = {
  title: '受信',
  tabs: { mesh: 'メッシュ', acoustic: '音波', qr: 'QR読取' },
  listening: '待ち受け中',
  bluetooth: 'Bluetooth経由',
  platformTransport: { ios: 'Wi-Fi経由（オンの場合）', android: 'Google Nearby経由' },
  transportStates: { on: '探しています', off: 'オフ', refused: '許可なし', unavailable: '使用不可' },
  linkedPhones_other: '{{count}}台',
  carrying: '中継中のメッセージ',
  messages_other: '{{count}}件',
  openInbox: '受信箱を開く',
};

import type { JapaneseTexts } from '../Texts';

export const receive: JapaneseTexts['receive'] = {
  title: '受信',
  tabs: { mesh: 'メッシュ', acoustic: '音波', qr: 'QR読取' },
  listening: '待ち受け中',
  phonesInRange_other: '台が範囲内にあります',
  carrying_other: 'ほかの人のメッセージ{{count}}件を中継中',
  openInbox: '受信箱を開く',
};

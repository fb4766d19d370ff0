import type { JapaneseTexts } from '../Texts';

export const inbox: JapaneseTexts['inbox'] = {
  title: '受信箱',
  newCount_other: '新着{{count}}件',
  manyNew: '新着{{limit}}+',
  sections: { help: '救助が必要', earlier: 'これまで' },
  unread: '未読',
  direct: '直接',
  hopCount_other: '中継{{count}}回',
  distanceAndDirection: '{{direction}}へ{{distance}}',
  hasPosition: '位置あり',
  safeNow: '現在は無事',
  comingCount_other: '{{count}}人が向かっています',
  ownReply: 'あなた「今向かいます」',
  deleted: 'メッセージを削除しました',
  emptyTitle: 'メッセージはありません',
  emptyBody: '近くの人からのメッセージがここに届きます。',
  emptyBodySearching: '近くの人からのメッセージがここに届きます。\nメッシュはオンです（範囲内に0台）。',
  emptyBodyConnected_other:
    '近くの人からのメッセージがここに届きます。\nメッシュはオンです（範囲内に{{count}}台）。',
  listenOrScan: '音波やQRで受信',
};

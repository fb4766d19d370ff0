import type { JapaneseTexts } from '../Texts';

export const alerts: JapaneseTexts['alerts'] = {
  channelName: '救助要請',
  saved: '受信箱に保存しました',
  severalMessages_other: '新しい救助要請が{{count}}件',
  safe: '{{name}}さんは無事です',
  anonymousSafe: '送信者は無事です',
  reply: '{{name}}さん「今向かいます」',
  anonymousReply: '返信「今向かいます」',
  reportedReply: '{{name}}：緊急通報しました',
  anonymousReportedReply: '誰かから：緊急通報しました',
  repliedAfterSafe: '「無事です」が届く前の返信です',
  keepSignalling: '合図を続けてください',
};

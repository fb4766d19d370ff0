import type { JapaneseTexts } from '../Texts';

export const marquee: JapaneseTexts['marquee'] = {
  title: '電光掲示板',
  messageLabel: 'メッセージ',
  messages: { sos: 'SOS', help: '助けて', custom: '自由入力' },
  preview: 'プレビュー：{{text}}',
  ownText: '表示する文字',
  locked: '自由入力とプリセット',
  speed: '速さ',
  speedValue: '速さ{{speed}}',
  hint: 'スマホを横向きにしてください。\n画面を長押しすると止まります。',
  presetsEmpty: '文字を入力して保存すると、1回のタップで呼び出せます。',
  announcements: { started: '画面に表示中：{{text}}', stopped: '電光掲示板を停止しました。' },
};

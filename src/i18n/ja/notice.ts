import type { JapaneseTexts } from '../Texts';

export const notice: JapaneseTexts['notice'] = {
  slogan: '光で、{{separator}}音で、届く。',
  sloganEnding: '圏外でも。',
  callTitle: 'まず緊急通報を',
  callBody: 'このアプリは公的な緊急通報の代わりにはならず、救助を保証するものでもありません。',
  flashTitle: '光の点滅に注意',
  flashBody: '光過敏性てんかんのある人は、発作を起こすおそれがあります。',
  dataTitle: 'データはこのスマホの中に',
  dataBody: {
    ios: 'アカウントも広告もありません。近くのスマホに届くのは、あなたが送った内容だけです。',
    android:
      'アカウントも広告もありません。近くのスマホに届くのは、あなたが送った内容だけです。送信中とメッシュタブの表示中に動作するGoogleのNearbyサービスは、Googleの設定で「使用状況と診断情報」をオフにしない限り、独自に利用統計を送信します。',
  },
  acknowledge: '確認しました',
};

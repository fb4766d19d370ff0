import type { JapaneseTexts } from '../Texts';

export const billing: JapaneseTexts['billing'] = {
  title: 'Pro',
  slogan: '救助機能は無料。',
  sloganEnding: 'Proで自分仕様に。',
  features: {
    freeText: '自分の言葉で送信',
    light: 'ライトの色と速さ',
    tone: '好きな音の高さとテンポ',
    deterrents: '熊鈴と動物よけ',
    qrMaker: 'オフラインでQR作成',
    marquee: '電光掲示板の文字とプリセット',
    layout: 'ホームの配置と色',
  },
  terms: '買い切りです。定期購入もアカウントも不要です。',
  buy: 'Proを購入',
  buyForPrice: 'Proを購入 · {{price}}',
  restore: '購入を復元',
  pending: '承認待ち',
  buyAgain: '却下された場合は再購入',
  waiting: 'ストアの応答待ち',
  unlocked: 'Proを利用できます',
  unlockOutcomes: {
    purchased: 'ありがとうございます。オフラインでも使えます。',
    restored: '購入を復元しました。',
    'already-owned': '購入済みのため、追加の請求はありません。',
    'write-failed': 'まだ保存されていません。空き容量を増やすと、自動で再試行します。',
  },
  otherOutcomes: {
    pending: '支払いの承認待ちです。承認されると自動でProになります。',
    cancelled: 'キャンセルしました。請求はありません。',
    'nothing-to-restore':
      'このストアアカウントにProの購入履歴はありません。別のアカウントで購入した場合は、切り替えてください。',
    revoked:
      'このストアアカウントに購入履歴がないため、Proを解除しました。別のアカウントで購入した場合は、切り替えてもう一度復元してください。',
    'not-for-sale': '現在ストアでProを購入できません。救助機能は無料で使えます。',
    unreachable: 'ストアに接続できません。救助機能は無料で使えます。',
    'timed-out': 'ストアから応答がありません。救助機能は無料で使えます。',
    failed: '完了できませんでした。もう一度お試しください。請求された場合は「購入を復元」を使ってください。',
  },
};

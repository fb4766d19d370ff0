import type { JapaneseTexts } from '../Texts';

export const settings: JapaneseTexts['settings'] = {
  title: '設定',
  sections: { rescue: '救助', pro: 'Pro', safety: '安全とデータ' },
  version: 'SOS Beacon {{version}}',
  safetyNotice: '安全上の注意',
  emergencyNumber: {
    title: '緊急通報番号',
    body: 'この国で電話ボタンが最初に表示する番号です。国外でも使われるのは「+」で始まる番号だけです。心肺蘇生では常に標準の番号を表示します。',
    regionDefault: '{{service}} · 標準',
    custom: 'ほかの番号',
    customDetail: '地元の救助隊など',
    customChosen: '自分で登録した番号。タップして変更',
    fieldLabel: '電話番号',
    hint: '契約先の電波がなくてもつながる可能性があるのは、公的な緊急通報番号だけです。',
    errors: {
      empty: '番号を入力してください。',
      'forbidden-character': '電話番号に「{{character}}」は使えません。',
      'misplaced-plus': '「+」は先頭にだけ使えます。',
      'too-short': '電話番号は{{minLength}}桁以上です。',
      'too-long': '電話番号は{{maxLength}}桁までです。この番号は{{length}}桁あります。',
    },
  },
  mesh: {
    title: 'メッシュ',
    confirmTitle: 'メッシュをオフにしますか？',
    confirmBody:
      'メッセージを送信中です。オフにすると、これ以上届かず、返信も受け取れません。オンに戻すと送信を再開します。',
    keepOn: 'オンのまま',
    turnOff: 'オフにする',
  },
  accent: {
    title: 'アクセントカラー',
    names: {
      orange: 'オレンジ',
      yellow: 'イエロー',
      lime: 'ライム',
      green: 'グリーン',
      cyan: 'シアン',
      blue: 'ブルー',
      violet: 'パープル',
      pink: 'ピンク',
    },
  },
  layout: {
    title: '配置を編集',
    hint: '長押しでドラッグ、またはタップしてボタンで移動。',
    position: '{{total}}個中{{position}}番目',
    moved: '{{name}}を{{total}}個中{{position}}番目に移動しました。',
    earlier: '前へ',
    later: '後ろへ',
    hide: 'ホームから隠す',
    show: 'ホームに表示',
    alwaysShown: '常にホームに表示',
    hidden: '非表示',
    reset: '配置をリセット',
    wasReset: '配置をリセットしました',
    lockedTitle: 'ホームを並べ替える',
    lockedBody: 'Proなら、タイルを好きな順に並べ、救助に使わないものを隠せます。',
  },
  privacy: {
    title: 'プライバシー',
    storageTitle: '保存先はこのスマホだけ',
    storageBody:
      'メッセージと設定はアプリ内に保存され、バックアップには含まれません。アカウント、サーバー、追跡、広告はありません。',
    broadcastTitle: '送った内容は近くの誰でも読めます',
    broadcastBody:
      '誰でも受け取って助けに来られるよう、メッシュ、QR、音波は暗号化しません。表示名や、含めた場合は現在地も読まれます。ほかのスマホはメッセージを保存し、中継します。',
    bluetoothTitle: 'Bluetoothでアプリの存在が分かります',
    bluetoothBody:
      'メッシュがオンの間、近くの機器にはこのアプリとランダムな番号が見えます。名前や現在地は見えません。番号は、ほかのスマホとつながっておらず、中継中のメッセージもないときに変わります。',
    sensorsTitle: '撮影も録音もしません',
    sensorsBody: 'カメラとマイクは、メッセージを探すためだけに使います。映像や音声は残しません。',
    storeTitle: 'Proの購入はストア経由です',
    storeBody: {
      ios: 'Proの購入と復元はAppleが処理します。このアプリが支払い情報を受け取ることはありません。',
      android: 'Proの購入と復元はGoogle Playが処理します。このアプリが支払い情報を受け取ることはありません。',
    },
    nearbyTitle: 'GoogleのNearbyサービス',
    nearbyBody:
      '送信中、転送中、メッシュタブの表示中にだけ動作します。その間、近くの機器にこのスマホの固定のBluetoothアドレスが見えることがあります。Googleの設定で「使用状況と診断情報」をオフにしない限り、独自に利用統計をGoogleへ送信します。',
    translationsTitle: '翻訳について',
    translationsBody: '日本語とスペイン語は機械翻訳のため、誤りがあるかもしれません。',
  },
  licences: {
    title: 'ライセンス',
    body: 'このアプリは、次のフォントとオープンソースライブラリを使用しています。',
    nameAndMore: '{{name}} ほか{{count}}件',
  },
  erase: {
    title: '全データを削除',
    heading: '元には戻せません',
    deletedTitle: 'このスマホから削除されるもの',
    deletedBody:
      'すべてのメッセージ、表示名、設定、プリセット、保存したコード。Proは、購入を復元（無料）するまで使えなくなります。',
    stoppedTitle: 'すべて停止します',
    stoppedBody: 'ライト、音、送信が止まります。安全上の注意をもう一度確認するまで、メッシュはオフです。',
    keptTitle: '残るもの',
    keptBody:
      '同じメッセージが再び届かないよう、ランダムなメッセージ番号だけを3日間残します。本文、名前、位置は含みません。送信済みの内容は、ほかのスマホに残ります。',
    confirm: '長押しで削除',
    done: '全データを削除しました。',
    openTitle: '救助要請が残っています',
    openBody:
      'あなたを探している人がいるかもしれません。削除すると、その要請に無事を知らせることができなくなります。',
    sendSafe: '先に「無事です」を送信',
    skipSafe: 'スキップ',
    safeWaitingTitle: '「無事です」はまだ届いていません',
    safeWaitingBody: '送信中です。削除すると送信は止まります。できれば、届くまで待ってください。',
    safeReached_other: '「無事です」が{{count}}台に届きました',
    safeReachedBody: '削除した後も、そこから中継されます。',
    fileUnreadableTitle: '保存ファイルを消去できません',
    fileUnreadableBody:
      'ファイルを開けないため、アプリの起動後に増えたデータだけを削除します。ファイルを消すには、アプリをアンインストールしてください。',
    failures: {
      unchanged: {
        title: '何も削除されていません',
        text: '空き容量を増やして再試行するか、アプリをアンインストールしてください。',
      },
      incomplete: {
        title: '削除が完了しませんでした',
        text: '一部が残っているかもしれません。空き容量を増やして再試行するか、アプリをアンインストールしてください。',
      },
    },
  },
};

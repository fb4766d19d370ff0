import type { JapaneseTexts } from '../Texts';

export const beacon: JapaneseTexts['beacon'] = {
  title: 'SOS発信中',
  offTitle: 'SOS停止中',
  sos: 'SOS',
  callAdvice: 'まず電話を試してください。圏外の表示でもつながる場合があります。',
  off: 'オフ',
  light: 'ライト',
  lightDetails: {
    morse: 'カメラのライトでSOS',
    alpine: '6回光って休止',
    screen: 'ライトが使えません。画面を点滅させるまで停止中です。',
  },
  whistle: 'ホイッスル',
  whistleSounding: '鳴っています',
  whistleWaiting: 'スピーカーの空き待ち',
  whistleQuiet: '{{count}}秒休止。耳をすませて',
  nearbyPhones: '近くのスマホ',
  reached: '{{reachedCount}}台に到達 · 範囲内{{peerCount}}台',
  powerSaving: '省電力',
  powerSavingDetail: '画面を暗く、合図を少なく',
  powerSavingOffer: '省電力にする',
  batteryLevel: 'バッテリー{{value}}%',
  remainingMinutes: 'あと約{{count}}分',
  remainingHours: 'あと約{{count}}時間',
  flashScreen: '画面全体を点滅させる',
  dimScreen: '画面を暗くする',
  holdForControls: '長押しで操作画面へ',
  showQr: 'QR表示',
  whatPauses: {
    ios: 'アプリは開いたままにしてください。iPhoneのロック中に頼れるのはホイッスルだけです。通話中はホイッスルが止まります。',
    android:
      'ロック中もカメラのライト、ホイッスル、メッシュは続きますが、現在地は更新されません。通話中はホイッスルが止まります。',
  },
  stoppedTitle: 'SOSは発信していません',
  stoppedBody: '助けを呼ぶには、ホームのSOSボタンを長押ししてください。',
  announcements: {
    started: 'SOS発信中。ライト、ホイッスル、近くのスマホで助けを呼んでいます。',
    stopped: 'SOSの発信を停止しました',
  },
};

import type { JapaneseTexts } from '../Texts';

export const mesh: JapaneseTexts['mesh'] = {
  service: {
    title: '近くのスマホから受信できます',
    body: '救助要請を受信し、中継します。',
    channelName: 'メッシュ動作中',
    pausedTitle: '近くのスマホから受信できません',
    relaunchBody: 'アプリを開くと、近くのスマホからの救助要請を再び受信できます。',
  },
  platformLimit:
    'メッシュはこのアプリのあるiPhoneとAndroidをつなぎますが、ロック中のiPhone同士は互いを見つけられないため、送信中のiPhoneは画面を表示したままにしてください。',
  phonesInRange_other: '範囲内に{{count}}台',
  titles: {
    off: 'メッシュはオフです',
    'permission-refused': 'メッシュを使えません',
    'bluetooth-off': 'Bluetoothがオフです',
    'location-off': '位置情報がオフです',
    unsupported: 'メッシュ非対応です',
    failed: 'メッシュを開始できません',
    searching: '範囲内にスマホがありません',
  },
  bodies: {
    off: '近くのスマホからの救助要請を、受信も中継もしません。',
    'permission-refused': {
      ios: '近くのスマホとつながるには、「設定」でBluetoothを許可してください。ほかの機能は使えます。',
      android:
        '近くのスマホとつながるには、「設定」で「付近のデバイス」を許可してください。ほかの機能は使えます。',
    },
    'bluetooth-off': 'メッシュにはBluetoothが必要です。機内モード中でもオンにできます。',
    'location-off': 'このバージョンのAndroidでは、位置情報がオンのときだけ近くのスマホを探せます。',
    unsupported: 'メッシュにはBluetooth Low Energyが必要です。ライト、サウンド、音波、QRは使えます。',
    failed:
      '再試行を続けています。Bluetoothをオフにしてからオンにすると直ることがあります。ライト、サウンド、音波、QRは使えます。',
    searching: '探し続けています。機内モード中もBluetoothはオンにしてください。',
    connected: '画面を消していても、救助要請を保存し、中継します。',
  },
  badges: {
    off: 'メッシュ停止',
    'permission-refused': 'メッシュ不可',
    'bluetooth-off': 'Bluetoothオフ',
    'location-off': '位置情報オフ',
    unsupported: 'メッシュなし',
    failed: 'メッシュ失敗',
    searching: 'メッシュ作動',
    connected: '近くに{{count}}台',
  },
  allow: '許可する',
  turnOn: 'メッシュをオンにする',
  turnOnBluetooth: 'Bluetoothをオンにする',
  turnOnLocation: '位置情報をオンにする',
};

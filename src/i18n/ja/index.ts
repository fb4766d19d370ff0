import type { JapaneseTexts } from '../Texts';
import { acoustic } from './acoustic';
import { alerts } from './alerts';
import { beacon } from './beacon';
import { billing } from './billing';
import { call } from './call';
import { common } from './common';
import { cpr } from './cpr';
import { details } from './details';
import { detailsForm } from './detailsForm';
import { home } from './home';
import { inbox } from './inbox';
import { light } from './light';
import { location } from './location';
import { marquee } from './marquee';
import { mesh } from './mesh';
import { message } from './message';
import { notice } from './notice';
import { phoneTest } from './phoneTest';
import { qr } from './qr';
import { readiness } from './readiness';
import { receive } from './receive';
import { report } from './report';
import { send } from './send';
import { settings } from './settings';
import { sms } from './sms';
import { sounds } from './sounds';

/**
 * Machine-translated. No native speaker has reviewed the texts, and no clinician the CPR wording.
 *
 * Sentences are polite (です・ます). Glossary: acoustic 音波, beacon SOS発信, call for help 救助要請,
 * camera flash カメラのライト, inbox 受信箱, in range 範囲内, mesh メッシュ, name tag 表示名,
 * pass on 中継 (automatic) or 転送 (by the user), phone スマホ, position 現在地 (own) or 位置 (another's),
 * signal 合図. ビーコン is avoided because it means an avalanche transceiver.
 */
export const ja: JapaneseTexts = {
  acoustic,
  alerts,
  beacon,
  billing,
  call,
  common,
  cpr,
  details,
  detailsForm,
  home,
  inbox,
  light,
  location,
  marquee,
  mesh,
  message,
  notice,
  phoneTest,
  qr,
  readiness,
  receive,
  report,
  send,
  settings,
  sms,
  sounds,
};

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

export const en = {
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
} as const;

import { encodeTransmission } from '../../../src/core/acoustic/encodeTransmission';
import { MAX_SEQUENCE } from '../../../src/core/mesh/packet';
import { getIdPrefix } from '../../../src/core/message/idPrefix';
import { TEMPLATE_TEXTS } from '../../../src/core/message/templates';
import { decodePacketCode } from '../../../src/core/qr/packetCode';
import { getLastPlayedClip, playIntoMicrophone } from '../../support/acousticChannel';
import { getInboxEntries } from '../../support/phoneQueries';
import type { WalkAction, WalkStep } from './WalkAction';

function pickEntry({ phone, pickItem }: WalkStep) {
  return pickItem(getInboxEntries(phone).slice(0, 5));
}

function showCodes({ phone, services, stepIndex, pickBoolean, pickItem }: WalkStep) {
  const isSafe = pickBoolean(0.25);
  services.sender.sendMessage('qr', isSafe ? 'Safe' : `Code ${stepIndex} ${'山'.repeat(pickItem([1, 120]))}`);
  phone.screenCleanups.push(services.qrCarousel.showIncident(isSafe ? 'safe' : 'distress'));
}

function scanCodes({ phone, services, otherPhone, pickBoolean }: WalkStep) {
  const { incident, qrCarousel } = otherPhone.services;
  if (!qrCarousel.store.getState().message) {
    const { kind } = incident.store.getState().revision ?? incident.openIncident();
    otherPhone.screenCleanups.push(qrCarousel.showIncident(kind));
  }
  const contents = qrCarousel.store.getState().codes.map(({ content }) => content);
  // A short scan reads only the unsigned payload.
  const isShortScan = pickBoolean(0.3);
  services.qrScanner.resetState();
  for (const content of contents) {
    if (isShortScan && !content.startsWith('SOS1')) return;
    services.qrScanner.handleScan(content);
    const packet = decodePacketCode(content);
    if (packet?.sequence === MAX_SEQUENCE)
      phone.groundTruth.recordSafeDelivery(phone.hardware.phoneId, packet.id);
  }
}

function deleteEntry(step: WalkStep) {
  const { phone, services, pickBoolean } = step;
  const entry = pickEntry(step);
  if (!entry || !services.inbox.deleteEntry(entry.id)) return;
  if (pickBoolean()) services.inbox.undoDeletions();
  else for (const id of [entry.id, getIdPrefix(entry.id)]) phone.inboxRecord.expectedIds.delete(id);
}

async function receiveSound({ phone, services, stepIndex }: WalkStep) {
  void services.acousticListener.startListening();
  await jest.advanceTimersByTimeAsync(500);
  playIntoMicrophone(phone, encodeTransmission(`S${stepIndex}`));
}

async function receiveSoundFromOtherPhone({ phone, services, otherPhone, stepIndex, pickItem }: WalkStep) {
  void services.acousticListener.startListening();
  otherPhone.services.sender.sendMessage('acoustic', pickItem(['Lost', 'Safe', `S${stepIndex}`]));
  await jest.advanceTimersByTimeAsync(500);
  if (!otherPhone.device.getState().isCallActive) playIntoMicrophone(phone, getLastPlayedClip(otherPhone));
}

function changeDetails({ services, pickItem }: WalkStep) {
  services.sender.setDetails({
    personCount: pickItem([null, 1, 4]),
    conditions: pickItem([[], ['trapped'], ['children', 'bleeding']] as const),
    floor: pickItem([null, -1, 3]),
  });
}

export const MESSAGE_ACTIONS: Record<string, WalkAction> = {
  sendByMesh: [4, ({ services, stepIndex }) => services.sender.sendMessage('mesh', `Help ${stepIndex}`)],
  sendTemplate: [
    2,
    ({ services, pickItem }) =>
      services.sender.sendMessage('mesh', pickItem([TEMPLATE_TEXTS.sos, 'Lost', 'Injured'])),
  ],
  changeDetails: [2, changeDetails],
  sendSafe: [1.5, ({ services }) => services.sender.sendMessage('mesh', 'Safe')],
  stopBroadcast: [2, ({ services }) => services.broadcast.stopBroadcast()],
  resumeIncident: [
    2,
    ({ services }) => services.sender.sendMessage('mesh', services.incident.openIncident().text),
  ],
  dismissIncident: [1, ({ services }) => services.incident.dismissIncident()],
  sendBySound: [1, ({ services, stepIndex }) => services.sender.sendMessage('acoustic', `S${stepIndex}`)],
  setRepeating: [1, ({ services, pickBoolean }) => services.acousticSender.setRepeating(pickBoolean())],
  stopSending: [1, ({ services }) => services.acousticSender.stopSending()],
  startListening: [2, ({ services }) => void services.acousticListener.startListening()],
  stopListening: [2, ({ services }) => services.acousticListener.stopListening()],
  receiveSound: [0.2, receiveSound],
  receiveSoundFromOtherPhone: [0.3, receiveSoundFromOtherPhone],
  showCodes: [2, showCodes],
  scanCodes: [4, scanCodes],
  forwardEntry: [
    3,
    (step) => {
      const entry = pickEntry(step);
      const channel = step.pickItem(['mesh', 'mesh', 'qr', 'acoustic'] as const);
      if (!entry) return;
      step.services.sender.forwardMessage(channel, entry);
      if (channel === 'qr') step.phone.screenCleanups.push(step.services.qrCarousel.showEntry(entry.id));
    },
  ],
  stopForwarding: [1, (step) => step.services.forwarding.stopForwarding(pickEntry(step)?.id ?? 'unknown')],
  sendReply: [
    2,
    (step) => {
      const entry = pickEntry(step);
      if (entry?.sequence > 0)
        step.services.replies.sendReply(entry.id, step.pickItem(['coming', 'reported']));
    },
  ],
  openMessage: [
    2,
    (step) => {
      const { inbox, location } = step.services;
      inbox.markRead(pickEntry(step)?.id ?? 'unknown');
      step.phone.screenCleanups.push(location.startTracking(), location.watchHeading(jest.fn()));
    },
  ],
  closeScreens: [3, ({ phone }) => phone.screenCleanups.splice(0).forEach((cleanUp) => cleanUp())],
  deleteEntry: [2, deleteEntry],
  dismissAlert: [1, ({ services }) => services.alerts.dismissAlert()],
};

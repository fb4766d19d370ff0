import { encodeTransmission } from '../../../src/core/acoustic/encodeTransmission';
import { playIntoMicrophone } from '../../support/acousticChannel';
import { getInboxEntries } from '../../support/phoneQueries';
import type { WalkAction, WalkStep } from './WalkAction';

function pickEntry({ phone, pickItem }: WalkStep) {
  return pickItem(getInboxEntries(phone).slice(0, 5));
}

function scanCodes({ services, otherPhone }: WalkStep) {
  const { incident, qrCarousel } = otherPhone.services;
  if (!qrCarousel.store.getState().message) {
    const { kind } = incident.store.getState().revision ?? incident.openIncident();
    otherPhone.screenCleanups.push(qrCarousel.showIncident(kind));
  }
  for (const { content } of qrCarousel.store.getState().codes) services.qrScanner.handleScan(content);
}

function deleteEntry(step: WalkStep) {
  const { phone, services, pickBoolean } = step;
  const entry = pickEntry(step);
  if (!entry || !services.inbox.deleteEntry(entry.id)) return;
  if (pickBoolean()) services.inbox.undoDeletions();
  else phone.inboxRecord.expectedIds.delete(entry.id);
}

async function hearTransmission({ phone, services, stepIndex }: WalkStep) {
  void services.acousticListener.startListening();
  await jest.advanceTimersByTimeAsync(500);
  playIntoMicrophone(phone, encodeTransmission(`S${stepIndex}`));
}

export const MESSAGE_ACTIONS: Record<string, WalkAction> = {
  sendByMesh: [4, ({ services, stepIndex }) => services.sender.sendMessage('mesh', `Help ${stepIndex}`)],
  sendSafe: [2, ({ services }) => services.sender.sendMessage('mesh', 'Safe')],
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
  hearTransmission: [0.2, hearTransmission],
  sendByQr: [
    2,
    ({ services, stepIndex, pickItem }) =>
      services.sender.sendMessage('qr', `Code ${stepIndex} ${'山'.repeat(pickItem([1, 120]))}`),
  ],
  scanCodes: [3, scanCodes],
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

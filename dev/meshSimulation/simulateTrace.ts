import { getWireText, TEMPLATE_TEXTS } from '../../src/core/message/templates';
import { SECOND_MS } from '../../src/core/time';
import { createSimulatedNetwork } from './createSimulatedNetwork';
import { sendMessage } from './simulatedMessages';
import type { Delivery, SimulationResult, Trace } from './trace';

/** Runs the production services on every phone of `trace`. */
export async function simulateTrace(trace: Trace, seed = 1): Promise<SimulationResult> {
  const { clock, medium, launchPhone, closeDatabases } = await createSimulatedNetwork({ ...trace, seed });
  const phones = medium.transports.map((_, phoneIndex) => launchPhone(phoneIndex));
  /** The messages of one phone are revisions of one id, so the key also has the text. */
  const messageIndicesByKey = new Map<string, number>();
  const deliveries: Delivery[] = [];

  for (const [phoneIndex, { inbox }] of phones.entries()) {
    inbox.subscribeToDecisions(({ outcome, entry }) => {
      if (outcome !== 'created') return;
      const messageIndex = messageIndicesByKey.get(`${entry.id} ${getWireText(entry)}`);
      if (messageIndex === undefined) return;
      deliveries.push([messageIndex, phoneIndex, clock.getMonotonicMs() / SECOND_MS]);
    });
  }

  trace.messages.forEach(([phoneIndex, sendSeconds, text = TEMPLATE_TEXTS.sos], messageIndex) => {
    const phone = phones[phoneIndex];
    if (!phone) throw new RangeError(`phoneIndex must be below ${phones.length}; received ${phoneIndex}`);
    clock.startTimeout(() => {
      const id = sendMessage(phone, text, `Phone ${phoneIndex}`);
      messageIndicesByKey.set(`${id} ${text}`, messageIndex);
    }, sendSeconds * SECOND_MS);
  });

  await clock.runUntil(trace.durationSeconds * SECOND_MS);
  closeDatabases();
  return { deliveries, ...medium.traffic };
}

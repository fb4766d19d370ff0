import type { FakeSystemEvent } from '../../dev/fakes/createFakeSystemPorts';
import type { TestPhone } from './createTestPhone';

export function getInboxEntries({ services }: TestPhone) {
  return services.inbox.store.getState().entries;
}

export function getSystemEvents<Type extends FakeSystemEvent['type']>({ hardware }: TestPhone, type: Type) {
  return hardware.systemEvents.filter(
    (event): event is Extract<FakeSystemEvent, { type: Type }> => event.type === type,
  );
}

export function getSentStatuses({ services }: TestPhone) {
  return services.database
    .getRows<{ status: string }>('SELECT status FROM SentMessage')
    .map(({ status }) => status);
}

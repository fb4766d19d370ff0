import type { Reply } from '../../../core/incident/reply';
import { describeReplyAge } from '../../../i18n/describeEntryTime';
import { useTranslation } from '../../../ui/useTranslation';
import { useClockValue } from '../time/useClockValue';
import { useServices } from '../useServices';

export function useReplyAgeText(reply: Reply | undefined): string | undefined {
  const { t } = useTranslation();
  const { steadyClock } = useServices();
  return useClockValue(() => reply && describeReplyAge(t, steadyClock, reply));
}

import { BootClockModule } from '../../modules/boot-clock';
import type { BootClock } from '../ports/BootClock';

export function createBootClock(): BootClock {
  return { getBootMs: () => BootClockModule.getBootMs(), getBootId: () => BootClockModule.getBootId() };
}

import { DAY_MS } from '../../src/core/time';
import { advanceSeconds } from '../support/advanceSeconds';
import { createTestPhone } from '../support/createTestPhone';
import { getRevision, sendByMesh } from '../support/incidentPhones';

/** Advances the time without running a timer, as while the process is suspended. */
function skipDays(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

describe('a distress broadcast on a suspended phone', () => {
  it('continues after 4 days if a screen observes it before the next revision', async () => {
    const phone = createTestPhone({ location: null });
    await sendByMesh(phone, 'Injured');
    skipDays(4);

    phone.services.broadcast.observeProgress();

    expect(phone.services.broadcast.store.getState().progress).not.toBeNull();
  });

  it('keeps its incident after 31 days if the expiry timer fires before the next revision', async () => {
    const phone = createTestPhone({ location: null });
    // The expiry timer then fires at 60 s, and the first check for a revision at 65 s.
    await advanceSeconds(55);
    const id = await sendByMesh(phone, 'Injured');
    skipDays(31);

    await advanceSeconds(10);

    expect(getRevision(phone)).toMatchObject({ id, kind: 'distress' });
  });
});

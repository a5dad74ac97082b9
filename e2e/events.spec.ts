import { addDays, getJapanDate } from '@/lib/japan-date';

import { expect, test } from './support/editor';

test('an event that ended yesterday is absent from Events', { tag: '@acceptance-10' }, async ({ api, visitor }) => {
  const today = getJapanDate(new Date());
  // Both would lead the list, so list virtualization cannot be why one is absent.
  const fields = { startDate: addDays(today, -300), published: true };
  const endedEvent = await api.createEvent('Ended fair', { ...fields, endDate: addDays(today, -1) });
  const ongoingEvent = await api.createEvent('Ongoing fair', { ...fields, endDate: addDays(today, 1) });

  await visitor.launch({ path: '/events' });

  await expect(visitor.page.getByRole('button', { name: ongoingEvent.title.en })).toBeVisible();
  await expect(visitor.page.getByText(endedEvent.title.en)).toHaveCount(0);
});

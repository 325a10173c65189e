import { expect } from '@playwright/test';

import { listTags } from '@/services/database/tagRepository';
import { createTag } from '@tests/records';

import { DAY_MS, test } from './fixtures';
import { syncDevices } from '../support/device';

for (const firstChange of ['delete', 'edit']) {
    test(`a delete wins over an edit when the ${firstChange} syncs first`, async ({
        phone,
        tablet,
        highlightId,
    }) => {
        await phone.deleteRecord('highlight', highlightId);
        await tablet.updateRecord('highlight', highlightId, { note: 'Edited' });

        await (firstChange === 'delete' ? syncDevices(phone, tablet) : syncDevices(tablet, phone));

        const expected = { deletedAt: expect.any(String), note: 'Edited' };
        expect(await phone.findRecord('highlight', highlightId)).toMatchObject(expected);
        expect(await tablet.findRecord('highlight', highlightId)).toMatchObject(expected);
    });
}

test('a clock a year ahead does not beat a later edit', async ({ phone, tablet, highlightId }) => {
    phone.clock.offsetMs = 365 * DAY_MS;
    await phone.updateRecord('highlight', highlightId, { note: 'Earlier' });
    await phone.syncStore();
    await tablet.updateRecord('highlight', highlightId, { note: 'Later' });

    await syncDevices(tablet, phone);

    expect(await phone.findRecord('highlight', highlightId)).toMatchObject({ note: 'Later' });
});

test('the same tag made on two devices becomes one', async ({ phone, tablet, highlightId }) => {
    const firstTagId = await createTag(phone.store, 'habit');
    const secondTagId = await createTag(tablet.store, 'Habit');
    await tablet.updateRecord('highlight', highlightId, { tagIds: [secondTagId] });

    await syncDevices(phone, tablet);

    expect(await listTags(tablet.store.database)).toMatchObject([{ id: firstTagId }]);
    expect(await tablet.findRecord('highlight', highlightId)).toMatchObject({
        tagIds: [firstTagId],
    });
});

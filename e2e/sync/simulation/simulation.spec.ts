import { expect } from '@playwright/test';

import { countPendingChanges } from '@/services/database/pendingChangeRepository';

import { createDevice, type Device, syncDevices } from '../../support/device';
import { test } from '../fixtures';
import { generateSteps, type History, runStep } from './steps';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const STEP_COUNT = 80;
const TABLES = ['items', 'highlights', 'tags', 'reviewLogs', 'reviewCards'];

interface Row {
    id: string;
    deletedAt?: string | null;
    note?: string;
}

async function readAllRows({ store }: Device) {
    const tables = TABLES.map((table) =>
        store.database.selectRows<Row>(`SELECT * FROM ${table} ORDER BY id`),
    );
    return (await Promise.all(tables)).flat();
}

function findLostChanges(history: History, rows: Row[]) {
    const findRow = (id: string) => rows.find((row) => row.id === id);
    return {
        creates: [...history.createdIds].filter((id) => !findRow(id)),
        deletes: [...history.deletedIds].filter((id) => !findRow(id)?.deletedAt),
        notes: [...history.latestNotes].filter(
            ([id, notes]) => !notes.has(findRow(id)?.note ?? ''),
        ),
    };
}

test.describe.configure({ mode: 'parallel' });

for (let seed = 1; seed <= SEED_COUNT; seed++) {
    test(`three devices converge and lose no change (seed ${seed})`, async ({
        account,
        phone,
        tablet,
        highlightId,
    }) => {
        const devices = [phone, tablet, await createDevice(account)];
        const history: History = {
            createdIds: new Set([highlightId]),
            deletedIds: new Set(),
            latestNotes: new Map(),
            delayedRequests: [],
        };

        for (const step of generateSteps(seed, devices.length, STEP_COUNT))
            await runStep(step, devices, history);
        await syncDevices(...devices);

        // The worker may still be fetching a saved link, so the comparison repeats.
        await expect(async () => {
            const serverRows = await readAllRows(await createDevice(account));
            for (const device of devices) {
                await device.syncStore();
                expect(await readAllRows(device)).toEqual(serverRows);
                expect(await countPendingChanges(device.store.database)).toEqual({
                    unsentCount: 0,
                    rejectedCount: 0,
                });
            }
        }).toPass({ timeout: 30_000 });
        expect(findLostChanges(history, await readAllRows(phone))).toEqual({
            creates: [],
            deletes: [],
            notes: [],
        });
    });
}

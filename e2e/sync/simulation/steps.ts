/** The actions and faults of the sync simulation, and what each must leave behind. */
import { expect } from '@playwright/test';
import fc from 'fast-check';

import type { Schemas } from '@/services/api/types';
import { type EntityName, type EntityRecords, getTableName } from '@/services/database/entities';
import { selectRecords } from '@/services/database/rows';
import { createHighlight, createItem, createTag } from '@tests/records';

import type { Device } from '../../support/device';
import { API_URL } from '../../support/environment';
import { DAY_MS } from '../fixtures';

export interface History {
    createdIds: Set<string>;
    deletedIds: Set<string>;
    /** By highlight id, the notes that no device has overwritten after seeing them. */
    latestNotes: Map<string, Set<string>>;
    delayedRequests: Schemas['SyncRequest'][];
}

type Action = (device: Device, history: History, choice: number) => Promise<unknown>;

const ACTIONS = {
    // With only three URLs and tag names, devices often create duplicates.
    saveLink: async (device, history, choice) =>
        history.createdIds.add(
            await createItem(device.store, { sourceUrl: `${API_URL}/health?page=${choice % 3}` }),
        ),

    addHighlight: async (device, history, choice) => {
        const item = await chooseRecord(device, 'item', choice);
        history.createdIds.add(await createHighlight(device.store, { itemId: item?.id }));
    },

    editNote: async (device, history, choice) => {
        const highlight = await chooseRecord(device, 'highlight', choice);
        if (!highlight) return;
        const note = device.store.generateId();
        await device.updateRecord('highlight', highlight.id, { note });
        const notes = history.latestNotes.get(highlight.id) ?? new Set();
        notes.delete(highlight.note);
        history.latestNotes.set(highlight.id, notes.add(note));
    },

    addTag: async (device, history, choice) => {
        const tagId = await createTag(device.store, `tag ${choice % 3}`);
        history.createdIds.add(tagId);
        const highlight = await chooseRecord(device, 'highlight', choice);
        if (highlight) await device.updateRecord('highlight', highlight.id, { tagIds: [tagId] });
    },

    gradeCard: async (device, history, choice) => {
        const highlight = await chooseRecord(device, 'highlight', choice);
        if (!highlight) return;
        const reviewedAt = device.store.getCurrentTime().toISOString();
        const logId = await device.store.writeRecords((writer) =>
            writer.createRecord('reviewLog', {
                highlightId: highlight.id,
                grade: 'good',
                reviewedAt,
                localDate: reviewedAt.slice(0, 10),
                ease: 2.5,
                intervalDays: 2 + choice,
                repetitions: 1,
                dueAt: reviewedAt,
            }),
        );
        history.createdIds.add(logId);
    },

    deleteRecord: async (device, history, choice) => {
        const entity = choice % 3 === 0 ? 'highlight' : 'reviewLog';
        const record = await chooseRecord(device, entity, choice);
        if (!record) return;
        await device.deleteRecord(entity, record.id);
        history.deletedIds.add(record.id);
    },

    setClock: async (device, _history, choice) => (device.clock.offsetMs = (choice - 500) * DAY_MS),

    syncStore: (device) => device.syncStore(),

    dropRequest: (device) => interruptSync(device, async () => {}),

    dropResponse: (device) => interruptSync(device, device.sendRequest),

    delayRequest: (device, history) =>
        interruptSync(device, async (request) => history.delayedRequests.push(request)),

    deliverDelayedRequest: async (device, history) => {
        const request = history.delayedRequests.shift();
        if (request) await device.sendRequest(request);
    },

    /** The app dies while it stores a response, just before it would write the cursor. */
    restartDuringSync: async ({ store, syncStore }) => {
        await store.database.executeScript(
            `CREATE TEMP TRIGGER crash BEFORE UPDATE ON syncState BEGIN SELECT RAISE(ABORT, 'Crash'); END`,
        );
        await expect(syncStore()).rejects.toThrow('Crash');
        await store.database.executeScript('DROP TRIGGER crash');
    },
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

export interface Step {
    actionName: ActionName;
    deviceIndex: number;
    choice: number;
}

const WEIGHTED_ACTION_NAMES = [
    ...Object.keys(ACTIONS),
    'editNote',
    'editNote',
    'gradeCard',
    'syncStore',
    'syncStore',
] as ActionName[];

export function generateSteps(seed: number, deviceCount: number, stepCount: number): Step[] {
    const step = fc.record({
        actionName: fc.constantFrom(...WEIGHTED_ACTION_NAMES),
        deviceIndex: fc.nat(deviceCount - 1),
        choice: fc.nat(1000),
    });
    return fc.sample(step, { seed, numRuns: stepCount, unbiased: true });
}

export function runStep(
    { actionName, deviceIndex, choice }: Step,
    devices: Device[],
    history: History,
) {
    return ACTIONS[actionName](devices[deviceIndex]!, history, choice);
}

async function chooseRecord<Name extends EntityName>(device: Device, entity: Name, choice: number) {
    const sql = `SELECT * FROM ${getTableName(entity)} WHERE deletedAt IS NULL ORDER BY rowid`;
    const records = await selectRecords<EntityRecords[Name]>(device.store.database, sql);
    return records[choice % records.length];
}

function interruptSync(
    device: Device,
    handleRequest: (request: Schemas['SyncRequest']) => Promise<unknown>,
) {
    const sync = device.syncStore(async (request) => {
        await handleRequest(request);
        throw new Error('Connection reset');
    });
    return expect(sync).rejects.toThrow('Connection reset');
}

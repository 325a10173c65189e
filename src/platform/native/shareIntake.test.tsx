import { isRunningInExpoGo } from 'expo';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';

import { shareIntake } from './shareIntake';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const LINK_PAYLOAD: SharePayload = { shareType: 'url', value: 'https://example.org/walking' };

function mockSharedPayloads(payloads: SharePayload[]) {
    jest.mocked(getSharedPayloads).mockImplementation(() => [...payloads]);
    jest.mocked(clearSharedPayloads).mockImplementation(() => void payloads.splice(0));
}

it('returns the value of each payload', () => {
    mockSharedPayloads([{ shareType: 'text', value: 'Walking' }, LINK_PAYLOAD]);

    expect(shareIntake.takeSharedTexts()).toEqual(['Walking', 'https://example.org/walking']);
});

it('returns a payload only once', () => {
    mockSharedPayloads([LINK_PAYLOAD]);
    shareIntake.takeSharedTexts();

    expect(shareIntake.takeSharedTexts()).toEqual([]);
});

it('returns nothing in Expo Go, which has no share extension', () => {
    jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);
    jest.mocked(getSharedPayloads).mockImplementation(() => {
        throw new Error('Failed to resolve the app group id');
    });

    expect(shareIntake.takeSharedTexts()).toEqual([]);
});

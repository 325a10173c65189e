import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import { copyTextWithToast } from './copyText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const FAILURE_MESSAGE = 'Couldn’t copy that. Try again.';

it.each([
    ['succeeds', () => Promise.resolve(true), 'Copied'],
    ['returns false', () => Promise.resolve(false), FAILURE_MESSAGE],
    ['rejects', () => Promise.reject(new Error('Permission denied')), FAILURE_MESSAGE],
])('announces the result when the clipboard write %s', async (_name, writeText, expected) => {
    jest.mocked(setStringAsync).mockImplementation(writeText);

    await copyTextWithToast('Simplify.');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});

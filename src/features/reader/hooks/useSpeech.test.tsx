import { act, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { useReaderPreferences } from '../stores/readerPreferences';
import { renderReader } from '../testing/renderReader';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => {
    jest.mocked(Speech.speak).mockClear();
    jest.mocked(Speech.stop).mockClear();
    useReaderPreferences.setState({ speechRate: 1 });
});

async function startListening() {
    const { user, sendPageMessage, hostMessages } = await renderReader({ language: 'fr-CA' });
    const pressButton = (name: string | RegExp) => user.press(screen.getByRole('button', { name }));
    await pressButton('Listen');
    await sendPageMessage({ type: 'sentence', text: 'Bonjour.' });
    const countRequests = () => hostMessages.filter(({ type }) => type === 'advanceSpeech').length;
    return { pressButton, sendPageMessage, countRequests };
}

function getSpeechOptions() {
    return jest.mocked(Speech.speak).mock.lastCall![1]!;
}

it('speaks in the language of the item', async () => {
    await startListening();
    expect(Speech.speak).toHaveBeenCalledWith(
        'Bonjour.',
        expect.objectContaining({ language: Platform.OS === 'android' ? 'fr' : 'fr-CA' }),
    );
});

it('requests the next sentence when one is done', async () => {
    const { countRequests } = await startListening();
    act(() => void getSpeechOptions().onDone!());
    expect(countRequests()).toBe(2);
});

it('does not advance when a paused utterance is reported as done', async () => {
    const { pressButton, countRequests } = await startListening();
    await pressButton('Pause reading');
    act(() => void getSpeechOptions().onDone!());
    expect(countRequests()).toBe(1);
});

it('resumes with the sentence that was paused', async () => {
    const { pressButton } = await startListening();
    await pressButton('Pause reading');
    await pressButton('Resume reading');
    expect(jest.mocked(Speech.speak).mock.calls.map(([text]) => text)).toEqual([
        'Bonjour.',
        'Bonjour.',
    ]);
});

it('applies a new speed to the current sentence', async () => {
    const { pressButton } = await startListening();
    await pressButton(/^Speed/);
    expect(getSpeechOptions().rate).toBe(1.25);
});

it('closes the player at the end of the text', async () => {
    const { sendPageMessage } = await startListening();
    await sendPageMessage({ type: 'sentence', text: null });
    expect(screen.queryByText('Reading aloud')).toBeNull();
});

it('says so when the device cannot speak', async () => {
    await startListening();
    act(() => void getSpeechOptions().onError!(new Error('No voice')));
    expect(screen.getByText(/^Couldn’t read aloud/)).toBeOnTheScreen();
});

it('stops when the reader closes', async () => {
    await startListening();
    screen.unmount();
    expect(Speech.stop).toHaveBeenCalledTimes(1);
});

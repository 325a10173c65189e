import { screen } from '@testing-library/react-native';

import { setNetworkType } from '@tests/fakes/network';
import { mockApi } from '@tests/mockApi';
import { renderScreen } from '@tests/renderScreen';

import { AskSheet } from './AskSheet';
import { buildAnswer } from '../testing/buildAnswer';

const SUMMARY_QUESTION = 'What are the main points?';

async function renderSheet() {
    const onOpenPassage = jest.fn();
    const { user } = await renderScreen(() => (
        <AskSheet isOpen itemId="walden" onClose={jest.fn()} onOpenPassage={onOpenPassage} />
    ));
    return { user, onOpenPassage };
}

it('asks about the open item', async () => {
    const handleRequest = jest.fn(() => ({ body: buildAnswer() }));
    mockApi({ 'POST /ask': handleRequest });
    const { user } = await renderSheet();

    await user.press(screen.getByText(SUMMARY_QUESTION));
    await screen.findByText('Quoted from your best passages.');

    expect(handleRequest).toHaveBeenCalledWith(
        expect.objectContaining({ body: { question: SUMMARY_QUESTION, itemId: 'walden' } }),
    );
});

it('opens the passage of a citation', async () => {
    mockApi({ 'POST /ask': { body: buildAnswer({ text: 'The loon dived.' }) } });
    const { user, onOpenPassage } = await renderSheet();
    await user.press(screen.getByText(SUMMARY_QUESTION));

    await user.press(await screen.findByRole('button', { name: 'Open source 1' }));

    expect(onOpenPassage).toHaveBeenCalledWith({ passageText: 'The loon dived.' });
});

it('reports a failed request', async () => {
    const { user } = await renderSheet();

    await user.press(screen.getByText(SUMMARY_QUESTION));

    expect(await screen.findByText('Couldn’t get an answer')).toBeOnTheScreen();
});

it('explains that it needs a connection', async () => {
    setNetworkType('NONE');

    await renderSheet();

    expect(screen.getByText('Ask needs a connection.')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '@tests/mockApi';
import { renderScreen } from '@tests/renderScreen';

import { CustomInstructionsRow } from './CustomInstructionsRow';

it('says that instructions have no effect on a server without a language model', async () => {
    mockApi({ 'GET /ask/capabilities': { body: { canGenerate: false } } });

    await renderScreen(CustomInstructionsRow);

    expect(await screen.findByText(/^No effect yet/)).toBeOnTheScreen();
});

it('shows the instructions once they are saved', async () => {
    mockApi({ 'GET /ask/capabilities': { body: { canGenerate: true } } });
    const { user } = await renderScreen(CustomInstructionsRow);
    await user.press(screen.getByText('Custom AI instructions'));

    fireEvent.changeText(screen.getByPlaceholderText(/^For example/), 'Be brief.');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Be brief.')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { listSourcedHighlights } from '@/services/database/highlightRepository';
import { createFakeHighlightSharing } from '@tests/fakes/highlightSharing';
import { createHighlight, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ShareHighlightSheet } from './ShareHighlightSheet';

async function renderSheet(text: string) {
    const store = await createTestStore();
    const highlightId = await createHighlight(store, { text });
    const [highlight] = await listSourcedHighlights(store.database, [highlightId]);
    const highlightSharing = createFakeHighlightSharing();
    const { user } = await renderScreen(
        () => <ShareHighlightSheet highlight={highlight!} isOpen onClose={jest.fn()} />,
        { store, adapters: { highlightSharing } },
    );
    return { user, highlightSharing };
}

it('shares the whole text with its source', async () => {
    const text = 'Simplify. '.repeat(800).trim();
    const { user, highlightSharing } = await renderSheet(text);

    await user.press(screen.getByRole('button', { name: 'Share as text' }));
    await advanceTime(100);

    expect(highlightSharing.shareText).toHaveBeenCalledWith(
        `“${text}”\n\n— Henry David Thoreau, Walden`,
    );
});

it('truncates a long highlight in the image at a code point boundary', async () => {
    await renderSheet(`a${'📚'.repeat(700)}`);

    expect(screen.getByText(`a${'📚'.repeat(599)}…`)).toBeOnTheScreen();
});

it('reports an image that could not be shared', async () => {
    const { user, highlightSharing } = await renderSheet('Simplify.');
    highlightSharing.shareImage.mockRejectedValue(new Error('Capture failed'));

    await user.press(screen.getByRole('button', { name: 'Share as image' }));

    const options = { includeHiddenElements: true };
    expect(await screen.findByText('Couldn’t share that. Try again.', options)).toBeOnTheScreen();
});

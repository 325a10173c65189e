import { screen } from '@testing-library/react-native';

import { advanceTime } from '@tests/renderScreen';

import { renderReader } from '../testing/renderReader';

const BOUNDS = { top: 300, bottom: 330, centerX: 100 };
const PASSAGE = {
    text: 'Simplify.',
    anchor: '{"start":0}',
    locationLabel: 'Economy',
    sortOrder: 3,
};

async function renderTools() {
    const { user, sendPageMessage, listHighlights } = await renderReader();
    async function pressButton(name: string) {
        await user.press(screen.getByRole('button', { name }));
        await advanceTime(100);
    }
    async function pressOnSelection(name: string, passage = PASSAGE) {
        await sendPageMessage({
            type: 'menu',
            target: { bounds: BOUNDS, highlightId: null, passages: [passage] },
        });
        await pressButton(name);
    }
    async function pressOnHighlight(name: string) {
        const highlightId = (await listHighlights())[0]!.id;
        await sendPageMessage({
            type: 'menu',
            target: { bounds: BOUNDS, highlightId, passages: [] },
        });
        await pressButton(name);
    }
    return { user, listHighlights, pressButton, pressOnSelection, pressOnHighlight };
}

it('stores a selection in the color of the pressed swatch', async () => {
    const { pressOnSelection, listHighlights } = await renderTools();
    await pressOnSelection('Green');
    expect(await listHighlights()).toMatchObject([
        { ...PASSAGE, color: 'green', origin: 'reader' },
    ]);
});

it('applies the last color for Highlight', async () => {
    const { pressOnSelection, listHighlights } = await renderTools();
    await pressOnSelection('Pink');
    await pressOnSelection('Highlight', { ...PASSAGE, anchor: '{"start":50}' });
    expect(await listHighlights()).toMatchObject([{ color: 'pink' }, { color: 'pink' }]);
});

it('stores no second highlight for the same selection', async () => {
    const { pressOnSelection, listHighlights } = await renderTools();
    await pressOnSelection('Yellow');
    await pressOnSelection('Blue');
    expect(await listHighlights()).toMatchObject([{ color: 'blue' }]);
});

it('highlights a selection and stores its note', async () => {
    const { user, pressButton, pressOnSelection, listHighlights } = await renderTools();
    await pressOnSelection('Note');
    await user.paste(
        await screen.findByPlaceholderText('What does this make you think?'),
        'Twice.',
    );
    await pressButton('Save');
    expect(await listHighlights()).toMatchObject([{ text: 'Simplify.', note: 'Twice.' }]);
});

it('removes a tapped highlight', async () => {
    const { pressOnSelection, pressOnHighlight, listHighlights } = await renderTools();
    await pressOnSelection('Yellow');
    await pressOnHighlight('Remove');
    expect(await listHighlights()).toEqual([]);
});

it('names the limit when the selection is too long', async () => {
    const { pressOnSelection } = await renderTools();
    await pressOnSelection('Yellow', { ...PASSAGE, text: 'a'.repeat(8001) });
    expect(screen.getByText(/limit of 8,000 characters/)).toBeOnTheScreen();
});

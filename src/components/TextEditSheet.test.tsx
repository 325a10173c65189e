import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderScreen } from '@tests/renderScreen';

import { NotePanel } from './NotePanel';
import { CLOSE_DURATION_MS } from './SheetSurface';
import { TextEditSheet } from './TextEditSheet';

async function renderSheetWithText(text: string) {
    const onSave = jest.fn();
    const { user } = await renderScreen(() => (
        <TextEditSheet
            isOpen
            title="Note"
            initialText="Old"
            maxLength={5}
            onSave={onSave}
            onClose={jest.fn()}
        />
    ));
    fireEvent.changeText(screen.getByDisplayValue('Old'), text);
    return { user, onSave };
}

it('saves the trimmed text', async () => {
    const { user, onSave } = await renderSheetWithText(' New ');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(onSave).toHaveBeenCalledWith('New');
});

it('keeps typed text when the sheet is dismissed', async () => {
    const { user, onSave } = await renderSheetWithText('New');

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(onSave).toHaveBeenCalledWith('New');
});

it('names the limit when the text is too long', async () => {
    await renderSheetWithText('Too long');

    expect(screen.getByText('That’s longer than the limit of 5 characters.')).toBeOnTheScreen();
});

it('reopens with a text that was too long to save on dismissal', async () => {
    const text = 'a'.repeat(100_001);
    const { user } = await renderScreen(() => (
        <NotePanel title="Note" text="Old" placeholder="" onSave={jest.fn()} />
    ));
    await user.press(screen.getByText('Old'));
    fireEvent.changeText(screen.getByDisplayValue('Old'), text);
    await user.press(screen.getByRole('button', { name: 'Close' }));
    await advanceTime(CLOSE_DURATION_MS);

    await user.press(screen.getByText('Old'));

    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

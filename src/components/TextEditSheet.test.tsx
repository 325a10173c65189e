import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@tests/renderScreen';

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

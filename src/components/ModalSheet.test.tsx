import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { renderScreen } from '@tests/renderScreen';

import { ActionButton } from './ActionButton';
import { ModalSheet } from './ModalSheet';
import { SheetHost } from './SheetHost';

function ScreenWithSheet() {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <SheetHost>
            <ActionButton label="Open" onPress={() => setIsOpen(true)} />
            <ModalSheet isOpen={isOpen} title="Sort" onClose={() => setIsOpen(false)} />
        </SheetHost>
    );
}

async function openSheet() {
    const { user } = await renderScreen(ScreenWithSheet);
    await user.press(screen.getByRole('button', { name: 'Open' }));
    return user;
}

it('hides the screen from screen readers while it is open', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('returns the screen to screen readers when it closes', async () => {
    const user = await openSheet();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openSheet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

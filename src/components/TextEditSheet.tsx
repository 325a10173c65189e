import { type FC, useRef, useState } from 'react';

import { describeLengthError } from '@/i18n/describeLengthError';

import { ModalSheet } from './ModalSheet';
import { TextEditForm, type TextEditOptions } from './TextEditForm';
import { showErrorToast } from './toast';

interface TextEditSheetProps extends TextEditOptions {
    isOpen: boolean;
    /** Receives the trimmed text, if it is valid and has changed. */
    onSave: (text: string) => void;
    onClose: () => void;
}

/** Edits one text. Dismissing the sheet saves it or, if it is too long, keeps it for reopening. */
export const TextEditSheet: FC<TextEditSheetProps> = ({
    isOpen,
    onSave,
    onClose,
    ...formProps
}) => {
    const { initialText } = formProps;
    const draftRef = useRef<string | null>(null);
    const [unsavedEdit, setUnsavedEdit] = useState<{ initialText: string; text: string }>();
    const startText = unsavedEdit?.initialText === initialText ? unsavedEdit.text : initialText;

    const handleClose = (): void => {
        const text = draftRef.current?.trim() ?? startText;
        const errorMessage = describeLengthError(text, formProps);
        draftRef.current = null;
        setUnsavedEdit(errorMessage && text !== '' ? { initialText, text } : undefined);
        onClose();
        if (text === initialText) return;
        if (errorMessage) showErrorToast(errorMessage);
        else onSave(text);
    };

    return (
        <ModalSheet isOpen={isOpen} title={formProps.title} onClose={handleClose}>
            <TextEditForm
                {...formProps}
                startText={startText}
                onChange={(text) => (draftRef.current = text)}
                onSubmit={handleClose}
            />
        </ModalSheet>
    );
};

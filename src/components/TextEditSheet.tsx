import { type FC, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLengthError, type TextLimits } from '@/i18n/describeLengthError';
import type { TextVariant } from '@/theme/theme';

import { ActionButton } from './ActionButton';
import { ModalSheet } from './ModalSheet';
import { TextField } from './TextField';
import { showErrorToast } from './toast';

interface TextFormProps extends TextLimits {
    /** The title of the sheet and the label of its field. */
    title: string;
    initialText: string;
    placeholder?: string;
    textVariant?: TextVariant;
    isSingleLine?: boolean;
}

interface TextEditSheetProps extends TextFormProps {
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
            <TextForm
                {...formProps}
                startText={startText}
                onChange={(text) => (draftRef.current = text)}
                onSubmit={handleClose}
            />
        </ModalSheet>
    );
};

interface TextFormState {
    /** The first value of the field: `initialText`, or an unsaved edit of it. */
    startText: string;
    onChange: (text: string) => void;
    onSubmit: () => void;
}

const TextForm: FC<TextFormProps & TextFormState> = ({
    title,
    initialText,
    startText,
    placeholder = '',
    textVariant,
    isSingleLine,
    onChange,
    onSubmit,
    ...limits
}) => {
    const { t } = useTranslation();
    const [text, setText] = useState(startText);
    const errorMessage = describeLengthError(text.trim(), limits);
    const handleChange = (value: string): void => {
        setText(value);
        onChange(value);
    };
    return (
        <>
            <TextField
                autoFocus
                label={title}
                placeholder={placeholder}
                textVariant={textVariant}
                multiline={!isSingleLine}
                value={text}
                errorMessage={text === initialText ? null : errorMessage}
                onChangeText={handleChange}
                onSubmitEditing={isSingleLine && !errorMessage ? onSubmit : undefined}
            />
            <ActionButton
                label={t('common.save')}
                isDisabled={errorMessage !== null}
                onPress={onSubmit}
            />
        </>
    );
};

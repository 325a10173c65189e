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

/** Edits one text. Dismissing the sheet also saves, so typed text is not lost. */
export const TextEditSheet: FC<TextEditSheetProps> = ({
    isOpen,
    onSave,
    onClose,
    ...formProps
}) => {
    const draftRef = useRef<string | null>(null);

    const handleClose = (): void => {
        const text = draftRef.current?.trim() ?? formProps.initialText;
        draftRef.current = null;
        onClose();
        if (text === formProps.initialText) return;
        const errorMessage = describeLengthError(text, formProps);
        if (errorMessage) showErrorToast(errorMessage);
        else onSave(text);
    };

    return (
        <ModalSheet isOpen={isOpen} title={formProps.title} onClose={handleClose}>
            <TextForm
                {...formProps}
                onChange={(text) => (draftRef.current = text)}
                onSubmit={handleClose}
            />
        </ModalSheet>
    );
};

interface TextFormHandlers {
    onChange: (text: string) => void;
    onSubmit: () => void;
}

const TextForm: FC<TextFormProps & TextFormHandlers> = ({
    title,
    initialText,
    placeholder = '',
    textVariant,
    isSingleLine,
    onChange,
    onSubmit,
    ...limits
}) => {
    const { t } = useTranslation();
    const [text, setText] = useState(initialText);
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

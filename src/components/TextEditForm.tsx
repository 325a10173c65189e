import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLengthError, type TextLimits } from '@/i18n/describeLengthError';
import type { TextVariant } from '@/theme/theme';

import { ActionButton } from './ActionButton';
import { TextField } from './TextField';

export interface TextEditOptions extends TextLimits {
    /** The title of the sheet and the label of its field. */
    title: string;
    initialText: string;
    placeholder?: string;
    textVariant?: TextVariant;
    isSingleLine?: boolean;
}

interface TextEditFormProps extends TextEditOptions {
    /** The first value of the field: `initialText`, or an unsaved edit of it. */
    startText: string;
    onChange: (text: string) => void;
    onSubmit: () => void;
}

/** The field and Save button of a TextEditSheet. */
export const TextEditForm: FC<TextEditFormProps> = ({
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

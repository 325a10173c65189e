import { getStringAsync } from 'expo-clipboard';
import Link from 'lucide-react-native/icons/link';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { ChoiceChip } from '@/components/ChoiceChip';
import { TextField } from '@/components/TextField';

import { findLink } from '../findLink';

interface LinkFormProps {
    initialText: string;
    onChange: (text: string) => void;
    onSubmit: (url: string) => void;
}

export const LinkForm: FC<LinkFormProps> = ({ initialText, onChange, onSubmit }) => {
    const { t } = useTranslation();
    const [text, setText] = useState(initialText);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    const handleChange = (value: string): void => {
        setText(value);
        onChange(value);
        setErrorMessage(null);
    };
    const handlePaste = async (): Promise<void> => {
        // The call rejects when the user denies access to the clipboard.
        const clipboardText = await getStringAsync().catch(() => '');
        if (clipboardText) handleChange(findLink(clipboardText) ?? clipboardText);
        else setErrorMessage(t('library.add.nothingToPaste'));
    };
    const handleSubmit = (): void => {
        const url = findLink(text);
        if (url) onSubmit(url);
        else setErrorMessage(t('library.add.invalidLink'));
    };

    return (
        <Box gap="l">
            <TextField
                icon={Link}
                label={t('library.add.link')}
                placeholder={t('library.add.linkPlaceholder')}
                hint={t('library.add.linkHint')}
                inputMode="url"
                enterKeyHint="done"
                autoCapitalize="none"
                autoCorrect={false}
                value={text}
                errorMessage={errorMessage}
                onChangeText={handleChange}
                onSubmitEditing={handleSubmit}
                trailing={
                    <Box style={{ padding: 6 }}>
                        <ChoiceChip label={t('library.add.paste')} onPress={handlePaste} />
                    </Box>
                }
            />
            <ActionButton label={t('library.add.saveLink')} onPress={handleSubmit} />
        </Box>
    );
};

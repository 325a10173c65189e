import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import maxLengths from '@/services/api/maxLengths.json';

import type { SearchMode } from '../types';

interface SearchFieldProps {
    mode: SearchMode;
    text: string;
    hint?: string;
    onChange: (text: string) => void;
    onSubmit: (text: string) => void;
}

export const SearchField: FC<SearchFieldProps> = ({ mode, text, hint, onChange, onSubmit }) => {
    const { t } = useTranslation();
    const clearButton = (
        <IconButton
            icon={CircleX}
            iconSize={18}
            color="onSurfaceMuted"
            label={t('search.clearField')}
            onPress={() => onChange('')}
        />
    );
    return (
        <TextField
            label={t(`search.fieldLabels.${mode}`)}
            icon={mode === 'ask' ? Sparkles : Search}
            hint={hint}
            trailing={text ? clearButton : null}
            value={text}
            maxLength={maxLengths.searchQuery}
            autoCapitalize={mode === 'ask' ? 'sentences' : 'none'}
            autoCorrect={mode !== 'keyword'}
            enterKeyHint="search"
            onChangeText={onChange}
            onSubmitEditing={() => onSubmit(text)}
        />
    );
};

import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { TextField } from '@/components/TextField';
import { describeLengthError } from '@/i18n/describeLengthError';
import { describeRequestError } from '@/i18n/describeRequestError';
import { hasErrorCode } from '@/services/api/errors';
import maxLengths from '@/services/api/maxLengths.json';

import { TokenSecret } from './TokenSecret';
import { useCreateToken } from '../hooks/useApiTokens';

const NAME_LIMITS = { maxLength: maxLengths.tokenName, isRequired: true };

/** Asks for a name, creates the token and then shows its secret. */
export const NewTokenForm: FC<{ onDone: () => void }> = ({ onDone }) => {
    const { t } = useTranslation();
    const [name, setName] = useState('');
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const creation = useCreateToken();
    if (creation.data) return <TokenSecret token={creation.data} onDone={onDone} />;

    const handleChange = (text: string): void => {
        setName(text);
        setErrorMessage(null);
    };
    const handleError = (error: Error): void => {
        const isAtLimit = hasErrorCode(error, 'too_many_tokens');
        setErrorMessage(isAtLimit ? t('tokens.form.tooMany') : describeRequestError(error));
    };
    const handleSubmit = (): void => {
        const nameError = describeLengthError(name.trim(), NAME_LIMITS);
        setErrorMessage(nameError);
        if (!nameError && !creation.isPending) creation.mutate(name, { onError: handleError });
    };

    return (
        <>
            <TextField
                autoFocus
                label={t('tokens.form.nameLabel')}
                hint={t('tokens.form.nameHint')}
                enterKeyHint="done"
                value={name}
                errorMessage={errorMessage}
                onChangeText={handleChange}
                onSubmitEditing={handleSubmit}
            />
            <ActionButton
                label={t('tokens.form.submit')}
                isLoading={creation.isPending}
                onPress={handleSubmit}
            />
        </>
    );
};

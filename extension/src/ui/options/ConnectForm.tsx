import { useMutation } from '@tanstack/react-query';
import { Globe, KeyRound } from 'lucide-react';
import { type FC, type SyntheticEvent, useState } from 'react';

import { t } from '../../i18n';
import { sendMessage } from '../../services/messaging';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { TextField } from '../components/TextField';

export const ConnectForm: FC<{ initialApiUrl?: string }> = ({ initialApiUrl = '' }) => {
    const [apiUrl, setApiUrl] = useState(initialApiUrl);
    const [token, setToken] = useState('');
    const {
        data: errorCode,
        isPending,
        isError,
        mutate: connectAccount,
    } = useMutation({
        mutationFn: () => sendMessage('connectAccount', { apiUrl, token }),
    });
    const errorMessage = errorCode ? t(`connect.errors.${errorCode}`) : undefined;
    const isUrlError = errorCode === 'invalidUrl' || errorCode === 'unreachable';

    function handleSubmit(event: SyntheticEvent): void {
        event.preventDefault();
        connectAccount();
    }

    return (
        <form onSubmit={handleSubmit}>
            <TextField
                label={t('connect.apiUrl')}
                icon={Globe}
                inputMode="url"
                placeholder="https://api.example.com"
                value={apiUrl}
                error={isUrlError ? errorMessage : undefined}
                onValueChange={setApiUrl}
            />
            <TextField
                label={t('connect.token')}
                icon={KeyRound}
                type="password"
                placeholder="mgt_…"
                value={token}
                error={isUrlError ? undefined : errorMessage}
                onValueChange={setToken}
            />
            <small>{t('connect.hint')}</small>
            {isError && <ErrorText message={t('common.error')} />}
            <Button type="submit" variant="filled" isLoading={isPending}>
                {t('connect.submit')}
            </Button>
        </form>
    );
};

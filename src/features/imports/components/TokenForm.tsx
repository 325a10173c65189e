import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { TextField } from '@/components/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeRequestError } from '@/i18n/describeRequestError';

import { useTokenImport } from '../hooks/useStartImport';
import type { TokenMethod } from '../sources';

export const TokenForm: FC<{ method: TokenMethod }> = ({ method }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [token, setToken] = useState('');
    const tokenImport = useTokenImport(method.source);
    const canSubmit = isOnline && token !== '';

    const handleChange = (text: string): void => {
        setToken(text.trim());
        tokenImport.reset();
    };
    const handleSubmit = (): void => {
        if (canSubmit && !tokenImport.isPending) tokenImport.mutate(token);
    };

    return (
        <Box flexGrow={1} gap="m">
            <ActionButton
                label={t(`imports.methods.${method.name}.openPage`)}
                variant="tonal"
                icon={ExternalLink}
                iconSide="trailing"
                onPress={() => void Linking.openURL(method.tokenPageUrl)}
            />
            <TextField
                label={t(`imports.methods.${method.name}.label`)}
                icon={KeyRound}
                secureTextEntry
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                value={token}
                errorMessage={tokenImport.error && describeRequestError(tokenImport.error)}
                onChangeText={handleChange}
                onSubmitEditing={handleSubmit}
            />
            <Box flexGrow={1} justifyContent="flex-end">
                <ActionButton
                    label={t('imports.connect')}
                    isLoading={tokenImport.isPending}
                    isDisabled={!canSubmit}
                    onPress={handleSubmit}
                />
            </Box>
        </Box>
    );
};

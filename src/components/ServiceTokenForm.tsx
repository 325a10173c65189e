import type { UseMutationResult } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type FC, useState } from 'react';
import { Linking } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { ActionButton } from './ActionButton';
import { Box } from './Box';
import { TextField } from './TextField';

interface ServiceTokenFormProps {
    /** The page on which the service issues tokens. */
    tokenPage: { label: string; url: string };
    fieldLabel: string;
    submitLabel: string;
    mutation: UseMutationResult<unknown, Error, string>;
    describeError: (error: Error) => string;
}

/** Takes the access token of another service and passes it to `mutation`. */
export const ServiceTokenForm: FC<ServiceTokenFormProps> = ({
    tokenPage,
    fieldLabel,
    submitLabel,
    mutation,
    describeError,
}) => {
    const isOnline = useIsOnline();
    const [token, setToken] = useState('');
    const canSubmit = isOnline && token !== '';

    const handleChange = (text: string): void => {
        setToken(text.trim());
        mutation.reset();
    };
    const handleSubmit = (): void => {
        if (canSubmit && !mutation.isPending) mutation.mutate(token);
    };

    return (
        <Box flexGrow={1} gap="m">
            <ActionButton
                label={tokenPage.label}
                variant="tonal"
                icon={ExternalLink}
                iconSide="trailing"
                onPress={() => void Linking.openURL(tokenPage.url)}
            />
            <TextField
                label={fieldLabel}
                icon={KeyRound}
                secureTextEntry
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                value={token}
                errorMessage={mutation.error && describeError(mutation.error)}
                onChangeText={handleChange}
                onSubmitEditing={handleSubmit}
            />
            <Box flexGrow={1} justifyContent="flex-end">
                <ActionButton
                    label={submitLabel}
                    isLoading={mutation.isPending}
                    isDisabled={!canSubmit}
                    onPress={handleSubmit}
                />
            </Box>
        </Box>
    );
};

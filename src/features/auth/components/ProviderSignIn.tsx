import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FieldError } from '@/components/FieldError';
import { LabeledDivider } from '@/components/LabeledDivider';
import { Row } from '@/components/Row';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useAdapters } from '@/platform/AdaptersContext';

import { ProviderButton } from './ProviderButton';
import { describeProviderError } from '../describeSignInError';
import { useProviderSignIn } from '../hooks/useProviderSignIn';

/** One button for each identity provider that both the platform and the server support. */
export const ProviderSignIn: FC = () => {
    const { t } = useTranslation();
    const { identityProviders } = useAdapters();
    const configuration = useConfiguration();
    const signIn = useProviderSignIn();
    const providers = configuration ? identityProviders.listProviders(configuration) : [];
    if (providers.length === 0) return null;

    return (
        <Box gap="m">
            <LabeledDivider label={t('auth.providers.divider')} />
            <Row gap="m">
                {providers.map((provider) => (
                    <ProviderButton
                        key={provider.name}
                        name={provider.name}
                        isLoading={signIn.isPending && signIn.variables.name === provider.name}
                        isDisabled={signIn.isPending}
                        onPress={() => signIn.mutate(provider)}
                    />
                ))}
            </Row>
            {signIn.error && <FieldError message={describeProviderError(signIn.error)} />}
        </Box>
    );
};

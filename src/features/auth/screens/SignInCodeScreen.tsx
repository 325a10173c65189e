import MailCheck from 'lucide-react-native/icons/mail-check';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { FieldError } from '@/components/FieldError';
import { InlineBanner } from '@/components/InlineBanner';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { TopAppBar } from '@/components/TopAppBar';
import { useRouteParams } from '@/navigation/useRouteParams';

import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { describeSignInError } from '../describeSignInError';
import { useRequestCode, useVerifyCode } from '../hooks/useEmailSignIn';

export const SignInCodeScreen: FC = () => {
    const { t } = useTranslation();
    const { email } = useRouteParams<'SignInCode'>();
    const [code, setCode] = useState('');
    const verification = useVerifyCode(email);
    const codeRequest = useRequestCode();
    const errorMessage = describeSignInError(verification.error ?? codeRequest.error);

    const handleChange = (value: string): void => {
        if (value === code || verification.isPending) return;
        setCode(value);
        verification.reset();
        codeRequest.reset();
        if (value.length === CODE_LENGTH) verification.mutate(value);
    };
    const handleResend = (): void => {
        setCode('');
        verification.reset();
        codeRequest.mutate(email);
    };

    return (
        <Screen>
            <TopAppBar />
            <ScrollBody>
                <Box paddingVertical="m">
                    <Text
                        variant="displayMedium"
                        role="heading"
                        marginBottom="s"
                        maxFontSizeMultiplier={1.4}
                    >
                        {t('auth.checkEmail')}
                    </Text>
                    <Text color="onSurfaceVariant">{t('auth.codeSentTo')}</Text>
                    <Text variant="labelLarge">{email}</Text>
                </Box>
                <CodeInput code={code} isInvalid={verification.isError} onChange={handleChange} />
                {errorMessage !== null && <FieldError message={errorMessage} />}
                {codeRequest.isSuccess && (
                    <InlineBanner icon={MailCheck} title={t('auth.codeResent')} />
                )}
                <Box gap="xs" paddingTop="m">
                    <ActionButton
                        label={t('auth.continue')}
                        isLoading={verification.isPending}
                        isDisabled={code.length < CODE_LENGTH}
                        onPress={() => verification.mutate(code)}
                    />
                    <ActionButton
                        variant="text"
                        label={t('auth.resendCode')}
                        isLoading={codeRequest.isPending}
                        onPress={handleResend}
                    />
                </Box>
            </ScrollBody>
        </Screen>
    );
};

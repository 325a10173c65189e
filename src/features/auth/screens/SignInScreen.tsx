import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { InlineBanner } from '@/components/InlineBanner';
import { LegalLinks } from '@/components/LegalLinks';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSessionStore } from '@/stores/sessionStore';

import { ProviderSignIn } from '../components/ProviderSignIn';
import { SignInIllustration } from '../components/SignInIllustration';
import { describeSignInError } from '../describeSignInError';
import { useRequestCode } from '../hooks/useEmailSignIn';

// In a shorter window, the illustration would push the form off the screen.
const MIN_HEIGHT_FOR_ILLUSTRATION = 620;

export const SignInScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { height, fontScale } = useWindowDimensions();
    const isNarrow = useIsNarrowLayout();
    const expiredEmail = useSessionStore((state) => state.expiredEmail);
    const [email, setEmail] = useState(expiredEmail ?? '');
    const codeRequest = useRequestCode();

    const handleChange = (text: string): void => {
        setEmail(text.trim());
        codeRequest.reset();
    };
    const handleSubmit = (): void =>
        codeRequest.mutate(email, {
            onSuccess: () => navigation.navigate('SignInCode', { email }),
        });

    return (
        <Screen>
            <ScrollBody>
                <Row justifyContent="center" gap="s" paddingTop="l">
                    <Image
                        source={require('../../../../assets/splash-icon.png')}
                        style={{ width: 32, height: 32 }}
                    />
                    <Text variant="titleLarge">{t('common.appName')}</Text>
                </Row>
                <Box flexGrow={1} justifyContent="center" gap="xxl" paddingVertical="m">
                    {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <SignInIllustration />}
                    <Box alignItems="center" gap="xs">
                        <Text
                            variant={isNarrow ? 'headline' : 'displayMedium'}
                            role="heading"
                            textAlign="center"
                            maxFontSizeMultiplier={1.4}
                        >
                            {t('auth.headline')}
                        </Text>
                        <Text
                            color="onSurfaceVariant"
                            textAlign="center"
                            maxWidth={260 * fontScale}
                        >
                            {t('auth.tagline')}
                        </Text>
                    </Box>
                </Box>
                {expiredEmail !== null && (
                    <InlineBanner
                        icon={LockKeyhole}
                        title={t('auth.expiredTitle')}
                        detail={t('auth.expiredDetail')}
                    />
                )}
                <TextField
                    label={t('auth.emailLabel')}
                    icon={Mail}
                    autoCapitalize="none"
                    autoComplete="email"
                    autoCorrect={false}
                    inputMode="email"
                    enterKeyHint="send"
                    value={email}
                    errorMessage={describeSignInError(codeRequest.error)}
                    onChangeText={handleChange}
                    onSubmitEditing={handleSubmit}
                />
                <ActionButton
                    label={t('auth.sendCode')}
                    isLoading={codeRequest.isPending}
                    onPress={handleSubmit}
                />
                <ProviderSignIn />
                <Box paddingTop="xs">
                    <Text variant="bodySmall" color="onSurfaceMuted" textAlign="center">
                        {t('auth.trialNote')}
                    </Text>
                    <LegalLinks introduction={t('auth.legal.introduction')} />
                </Box>
            </ScrollBody>
        </Screen>
    );
};

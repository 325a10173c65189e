import { Image } from 'expo-image';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import type { IdentityProvider } from '@/platform/identityProviders';
import { useAppTheme } from '@/theme/theme';

const LOGO_SIZE = 18;
// The files come from Simple Icons (CC0).
const LOGOS = {
    apple: require('../../../../assets/providers/apple.svg'),
    google: require('../../../../assets/providers/google.svg'),
};

interface ProviderButtonProps {
    name: IdentityProvider['name'];
    isLoading: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

export const ProviderButton: FC<ProviderButtonProps> = ({
    name,
    isLoading,
    isDisabled,
    onPress,
}) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const provider = t(`auth.providers.${name}`);
    return (
        <PressableBox
            aria-label={t('auth.providers.continueWith', { provider })}
            disabled={isDisabled}
            onPress={onPress}
            flex={1}
            minHeight={52}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            backgroundColor="surface"
            borderColor="outline"
            borderWidth={1}
            borderRadius="control"
        >
            {isLoading ? (
                <ActivityIndicator size={LOGO_SIZE} />
            ) : (
                <Image
                    source={LOGOS[name]}
                    tintColor={colors.onSurface}
                    style={{ width: LOGO_SIZE, height: LOGO_SIZE }}
                />
            )}
            <Text variant="labelLarge" maxFontSizeMultiplier={1.4}>
                {provider}
            </Text>
        </PressableBox>
    );
};

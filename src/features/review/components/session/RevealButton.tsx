import Eye from 'lucide-react-native/icons/eye';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';

import { useKeyboardShortcut } from '../../hooks/useKeyboardShortcut';

export const RevealButton: FC<{ onPress: () => void }> = ({ onPress }) => {
    const { t } = useTranslation();
    useKeyboardShortcut(' ', onPress);
    return (
        <PressableBox
            onPress={onPress}
            flex={1}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            borderRadius="control"
            backgroundColor="primary"
        >
            <Icon icon={Eye} color="onPrimary" />
            <Text variant="labelLarge" color="onPrimary" maxFontSizeMultiplier={1.4}>
                {t('review.session.reveal')}
            </Text>
        </PressableBox>
    );
};

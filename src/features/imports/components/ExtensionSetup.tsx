import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';

export const ExtensionSetup: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ActionFooter>
            <ActionButton
                label={t('imports.createToken')}
                icon={KeyRound}
                onPress={() => navigation.navigate('ApiTokens')}
            />
        </ActionFooter>
    );
};

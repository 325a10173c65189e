import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';

import { useApiTokens } from '../hooks/useApiTokens';

export const ApiTokensRow: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const tokenCount = useApiTokens().data?.length;
    return (
        <ListRow
            icon={KeyRound}
            label={t('tokens.title')}
            value={tokenCount ? String(tokenCount) : undefined}
            onPress={() => navigation.navigate('ApiTokens')}
        />
    );
};

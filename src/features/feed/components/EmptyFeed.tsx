import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Quote from 'lucide-react-native/icons/quote';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/FirstSyncGate';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { useOpenImport } from '@/hooks/useOpenImport';

export const EmptyFeed: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openImport = useOpenImport();
    const actions = [
        {
            label: t('feed.empty.import'),
            icon: Download,
            onPress: openImport,
        },
        {
            label: t('feed.empty.library'),
            onPress: () => navigation.navigate('Home', { screen: 'Library' }),
        },
    ];
    return (
        <ScrollBody>
            <FirstSyncGate>
                <StatusView
                    icon={Quote}
                    title={t('feed.empty.title')}
                    message={t('feed.empty.message')}
                    actions={actions}
                />
            </FirstSyncGate>
        </ScrollBody>
    );
};

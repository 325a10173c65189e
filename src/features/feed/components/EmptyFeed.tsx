import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Quote from 'lucide-react-native/icons/quote';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/FirstSyncGate';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';

export const EmptyFeed: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const runIfEntitled = useEntitlementGuard();
    const actions = [
        {
            label: t('feed.empty.import'),
            icon: Download,
            onPress: () => runIfEntitled(() => navigation.navigate('Import')),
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

import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TrialPanel } from '@/features/billing/components/TrialPanel';
import { useOpenImport } from '@/hooks/useOpenImport';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUser } from '@/hooks/useUser';

import { ReadingSection } from '../components/ReadingSection';
import { RejectedChangesPanel } from '../components/RejectedChangesPanel';
import { SyncStatusBadge } from '../components/SyncStatusBadge';
import { ThemeRow } from '../components/ThemeRow';

export const MoreScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openImport = useOpenImport();
    const { email } = useUser();
    const { rejectedCount } = useSyncStatus();
    return (
        <Screen>
            <LargeTitleBar
                overline={email}
                title={t('common.tabs.More')}
                trailing={<SyncStatusBadge />}
            />
            <ScrollBody>
                <TrialPanel />
                {rejectedCount > 0 && <RejectedChangesPanel rejectedCount={rejectedCount} />}
                <ReadingSection />
                <ListSection title={t('settings.more.data')}>
                    <ListRow
                        icon={Download}
                        label={t('settings.more.import')}
                        subtitle={t('settings.more.importSources')}
                        onPress={openImport}
                    />
                    <ListRow
                        icon={Upload}
                        label={t('settings.more.export')}
                        subtitle={t('settings.more.exportFormats')}
                        onPress={() => navigation.navigate('Export')}
                    />
                    <ListRow
                        icon={Trash}
                        label={t('settings.more.trash')}
                        onPress={() => navigation.navigate('Trash')}
                    />
                </ListSection>
                <ListSection>
                    <ListRow
                        icon={Settings}
                        label={t('settings.title')}
                        onPress={() => navigation.navigate('Settings')}
                    />
                    <ThemeRow />
                </ListSection>
            </ScrollBody>
        </Screen>
    );
};

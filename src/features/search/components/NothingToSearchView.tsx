import Search from 'lucide-react-native/icons/search';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/FirstSyncGate';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { useOpenImport } from '@/hooks/useOpenImport';

export const NothingToSearchView: FC = () => {
    const { t } = useTranslation();
    const openImport = useOpenImport();
    return (
        <ScrollBody>
            <FirstSyncGate>
                <StatusView
                    icon={Search}
                    title={t('search.emptyLibrary.title')}
                    message={t('search.emptyLibrary.message')}
                    actions={[{ label: t('search.emptyLibrary.action'), onPress: openImport }]}
                />
            </FirstSyncGate>
        </ScrollBody>
    );
};

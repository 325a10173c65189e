import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_TYPE_ICONS } from '@/components/itemTypeIcons';
import { StatusView } from '@/components/StatusView';
import { useOpenImport } from '@/hooks/useOpenImport';

import { EmptyLibraryIllustration } from './EmptyLibraryIllustration';
import { useIsLibraryEmpty } from '../hooks/useLibraryQueries';
import { updateFilter, useFilterStore } from '../stores/filterStore';

const TAB_ICONS = { inbox: Inbox, later: Clock, archive: Archive, favorites: Heart };

/** Says why the list has no rows: the library, the tab or the type filter is empty. */
export const NoItemsView: FC<{ onAdd: () => void }> = ({ onAdd }) => {
    const { t } = useTranslation();
    const openImport = useOpenImport();
    const isLibraryEmpty = useIsLibraryEmpty();
    const { tab, type } = useFilterStore();

    if (isLibraryEmpty === undefined) return null;
    if (isLibraryEmpty) {
        return (
            <StatusView
                illustration={<EmptyLibraryIllustration />}
                title={t('library.empty.title')}
                message={t('library.empty.message')}
                actions={[
                    { label: t('library.empty.add'), icon: Plus, onPress: onAdd },
                    { label: t('library.empty.import'), icon: Download, onPress: openImport },
                ]}
            />
        );
    }
    if (type) {
        const handleClear = (): void => updateFilter({ type: null });
        return (
            <StatusView
                icon={ITEM_TYPE_ICONS[type]}
                tone="neutral"
                title={t('library.emptyType.title', {
                    type: t(`library.typeFilters.${type}`).toLowerCase(),
                    tab: t(`library.tabs.${tab}`),
                })}
                message={t('library.emptyType.message')}
                actions={[
                    { label: t('library.emptyType.clear'), variant: 'tonal', onPress: handleClear },
                ]}
            />
        );
    }
    return (
        <StatusView
            icon={TAB_ICONS[tab]}
            title={t(`library.emptyTabs.${tab}.title`)}
            message={t(`library.emptyTabs.${tab}.message`)}
        />
    );
};

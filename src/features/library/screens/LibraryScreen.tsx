import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';
import { StreakBadge } from '@/features/review/components/StreakBadge';
import { UploadBanner } from '@/features/uploads/components/UploadBanner';
import { useUploadQueue } from '@/features/uploads/hooks/useUploadQueue';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useHasCompletedFirstSync } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { formatLongDate } from '@/i18n/formatDate';

import { AddButton } from '../components/AddButton';
import { AddSheet } from '../components/AddSheet';
import { FilteredItems } from '../components/FilteredItems';
import { useIsLibraryEmpty } from '../hooks/useLibraryQueries';
import { useSaveLink } from '../hooks/useSaveLink';
import { showInbox } from '../stores/filterStore';

export const LibraryScreen: FC = () => {
    const { t } = useTranslation();
    const today = useToday();
    const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
    const isLibraryEmpty = useIsLibraryEmpty();
    const hasCompletedFirstSync = useHasCompletedFirstSync();
    const runIfEntitled = useEntitlementGuard();
    const saveLink = useSaveLink();
    const { uploads, pickFiles, removeUpload } = useUploadQueue();
    const [currentUpload] = uploads;

    const handleAdd = (): void => runIfEntitled(() => setIsAddSheetOpen(true));
    const handleSaveLink = (url: string): void => {
        showInbox();
        saveLink(url);
    };
    const handleChooseFile = (): void => {
        showInbox();
        pickFiles();
    };

    return (
        <Screen>
            <LargeTitleBar
                overline={formatLongDate(today)}
                title={t('common.tabs.Library')}
                trailing={<StreakBadge />}
            />
            {currentUpload && (
                <Box paddingHorizontal="xl" paddingBottom="s">
                    <UploadBanner
                        key={currentUpload.directory}
                        upload={currentUpload}
                        waitingCount={uploads.length - 1}
                        onFinish={() => removeUpload(currentUpload)}
                    />
                </Box>
            )}
            <FilteredItems onAdd={handleAdd} />
            {/* "Nothing saved yet" has its own Add button. */}
            {!(isLibraryEmpty && hasCompletedFirstSync) && <AddButton onPress={handleAdd} />}
            <AddSheet
                isOpen={isAddSheetOpen}
                onSaveLink={handleSaveLink}
                onChooseFile={handleChooseFile}
                onClose={() => setIsAddSheetOpen(false)}
            />
        </Screen>
    );
};

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { SourceLine } from '@/components/SourceLine';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { getItemTitle } from '@/utils/itemLabels';

import { countRemainingDays, type TrashEntry } from '../trashRepository';

// The button moves to its own line if the source would be narrower than this.
const MIN_SOURCE_WIDTH = 140;

export const TrashCard: FC<{ entry: TrashEntry }> = ({ entry }) => {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const { mutate: restoreEntry } = useLocalMutation(
        (writer, { entity, id }: TrashEntry) =>
            writer.updateRecord(entity, id, { deletedAt: null }),
        {
            onSuccess: () =>
                showToast({ message: t('library.trash.restored'), icon: ArchiveRestore }),
        },
    );
    const source = {
        title: getItemTitle(entry),
        author: '',
        coverUrl: entry.coverUrl,
        locationLabel: t('library.trash.daysLeft', {
            count: countRemainingDays(entry, new Date()),
        }),
    };

    return (
        <SurfacePanel marginHorizontal="xl" marginBottom="s" padding="m" gap="m">
            {entry.entity === 'highlight' && (
                <Text variant="quoteSmall" numberOfLines={4}>
                    {entry.text}
                </Text>
            )}
            <Row flexWrap="wrap" justifyContent="flex-end" gap="m">
                <Box flexGrow={1} flexShrink={1} flexBasis={MIN_SOURCE_WIDTH * fontScale}>
                    <SourceLine
                        source={source}
                        maxTitleLineCount={3}
                        size={entry.entity === 'item' ? 'large' : 'small'}
                    />
                </Box>
                <ActionButton
                    isCompact
                    variant="tonal"
                    label={t('library.trash.restore')}
                    onPress={() => restoreEntry(entry)}
                />
            </Row>
        </SurfacePanel>
    );
};

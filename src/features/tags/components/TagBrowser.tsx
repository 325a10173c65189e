import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { StatusView } from '@/components/StatusView';
import { TextField } from '@/components/TextField';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { filterTags } from '@/utils/tagNames';

import { TagCard } from './TagCard';
import type { TagUsage } from '../tagUsageRepository';

/** A list of `tags` below a field that filters it. */
export const TagBrowser: FC<{ tags: TagUsage[] }> = ({ tags }) => {
    const { t } = useTranslation();
    const paddingBottom = useBottomPadding();
    const [filterText, setFilterText] = useState('');

    return (
        <>
            <Box paddingHorizontal="xl" paddingBottom="m">
                <TextField
                    icon={Search}
                    label={t('tags.filter')}
                    autoCapitalize="none"
                    value={filterText}
                    onChangeText={setFilterText}
                />
            </Box>
            <FlashList
                data={filterTags(tags, filterText)}
                keyExtractor={(tag) => tag.id}
                renderItem={({ item: tag }) => <TagCard tag={tag} />}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom }}
                ListEmptyComponent={
                    <StatusView
                        icon={Search}
                        tone="neutral"
                        title={t('tags.noMatch.title')}
                        message={t('tags.noMatch.message')}
                        actions={[
                            {
                                label: t('tags.noMatch.clear'),
                                variant: 'tonal',
                                onPress: () => setFilterText(''),
                            },
                        ]}
                    />
                }
            />
        </>
    );
};

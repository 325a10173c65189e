import type { UseQueryResult } from '@tanstack/react-query';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { OptionCard } from '@/components/OptionCard';
import { Skeleton } from '@/components/Skeleton';
import { StatusView } from '@/components/StatusView';
import { formatShortDate } from '@/i18n/formatDate';

import type { NotionJob, NotionPage } from '../types';
import { NotionPagesError } from './NotionPagesError';

const SKELETON = (
    <Skeleton>
        {[0, 1, 2].map((index) => (
            <Box
                key={index}
                height={54}
                marginBottom="s"
                borderRadius="control"
                backgroundColor="surfaceVariant"
            />
        ))}
    </Skeleton>
);

interface NotionPageListProps {
    query: UseQueryResult<NotionPage[]>;
    lastJob: NotionJob | null;
    selectedPageId?: string;
    onSelect: (pageId: string) => void;
}

export const NotionPageList: FC<NotionPageListProps> = ({
    query,
    lastJob,
    selectedPageId,
    onSelect,
}) => {
    const { t } = useTranslation();
    const { data: pages, error, isLoading } = query;
    const handleRefresh = (): void => void query.refetch();

    if (isLoading) return SKELETON;
    if (!pages) return error && <NotionPagesError error={error} onRetry={handleRefresh} />;
    if (pages.length === 0) {
        const label = t('exports.notion.pages.refresh');
        return (
            <StatusView
                icon={FileSearch}
                title={t('exports.notion.pages.emptyTitle')}
                message={t('exports.notion.pages.emptyMessage')}
                actions={[{ label, isLoading: query.isFetching, onPress: handleRefresh }]}
            />
        );
    }

    const describeLastUse = (pageId: string): string | undefined =>
        pageId === lastJob?.parentPageId
            ? t('exports.notion.pages.lastUsed', {
                  date: formatShortDate(new Date(lastJob.updatedAt)),
              })
            : undefined;
    return (
        <Box role="radiogroup" aria-label={t('exports.notion.pages.title')} gap="s">
            {pages.map(({ id, title }) => (
                <OptionCard
                    key={id}
                    title={title || t('common.untitled')}
                    detail={describeLastUse(id)}
                    isSelected={id === selectedPageId}
                    onSelect={() => onSelect(id)}
                />
            ))}
        </Box>
    );
};

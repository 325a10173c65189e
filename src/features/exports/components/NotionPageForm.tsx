import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { FieldError } from '@/components/FieldError';
import { InlineBanner } from '@/components/InlineBanner';
import { ListSection } from '@/components/ListSection';
import { ScrollBody } from '@/components/ScrollBody';
import { StepHeading } from '@/components/StepHeading';
import { TextField } from '@/components/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteParams } from '@/navigation/useRouteParams';

import { describeNotionError } from '../describeNotionError';
import { useNotionPages, useStartNotionExport } from '../hooks/useNotion';
import type { NotionJob } from '../types';
import { NotionPageList } from './NotionPageList';
import { NotionWorkspaceRow } from './NotionWorkspaceRow';
import { OfflineBanner } from './OfflineBanner';

interface NotionPageFormProps {
    workspaceName: string;
    lastJob: NotionJob | null;
}

export const NotionPageForm: FC<NotionPageFormProps> = ({ workspaceName, lastJob }) => {
    const { t } = useTranslation();
    const { tagId } = useRouteParams<'NotionExport'>();
    const isOnline = useIsOnline();
    const [searchText, setSearchText] = useState('');
    const [pageId, setPageId] = useState(lastJob?.parentPageId);
    const pagesQuery = useNotionPages(searchText);
    const { mutate: startExport, isPending, error } = useStartNotionExport(tagId);
    const pages = pagesQuery.data ?? [];
    const selectedPage = pages.find(({ id }) => id === pageId);

    return (
        <>
            <ScrollBody gap="l">
                <StepHeading
                    title={t('exports.notion.pages.title')}
                    detail={t('exports.notion.pages.detail')}
                />
                <OfflineBanner />
                {lastJob?.errorCode && (
                    <InlineBanner
                        tone="error"
                        icon={CircleAlert}
                        title={t('exports.notion.stopped')}
                        detail={t(`exports.notion.errors.${lastJob.errorCode}`)}
                    />
                )}
                <ListSection>
                    <NotionWorkspaceRow workspaceName={workspaceName} />
                </ListSection>
                <TextField
                    icon={Search}
                    label={t('exports.notion.pages.search')}
                    enterKeyHint="search"
                    onChangeText={(text) => text === '' && setSearchText('')}
                    onSubmitEditing={({ nativeEvent }) => setSearchText(nativeEvent.text.trim())}
                />
                <NotionPageList
                    query={pagesQuery}
                    lastJob={lastJob}
                    selectedPageId={pageId}
                    onSelect={setPageId}
                />
            </ScrollBody>
            {pages.length > 0 && (
                <ActionFooter>
                    {error && <FieldError message={describeNotionError(error)} />}
                    <ActionButton
                        label={t('exports.notion.pages.submit')}
                        isLoading={isPending}
                        isDisabled={!isOnline || !selectedPage}
                        onPress={() => selectedPage && startExport(selectedPage.id)}
                    />
                </ActionFooter>
            )}
        </>
    );
};

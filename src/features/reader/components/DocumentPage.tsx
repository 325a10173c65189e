import { useQuery } from '@tanstack/react-query';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Box } from '@/components/Box';
import { ErrorView } from '@/components/ErrorView';
import { showErrorToast } from '@/components/toast';
import { useItemContent } from '@/hooks/useItemContent';
import { useAdapters } from '@/platform/AdaptersContext';
import type { Item } from '@/services/api/types';
import { getItemTitle } from '@/utils/itemLabels';
import { loadPageHtml } from '@reader/pageBundles';

import { getReaderFormat } from '../documentSource';
import { usePageMessage } from '../hooks/usePageMessage';
import type { ReaderChannel } from '../readerChannel';
import { TOP_BAR_HEIGHT } from '../readerLayout';
import { ContentStatusView } from './ContentStatusView';

/** The reader page of `item`, covered by a placeholder until its document is open. */
export const DocumentPage: FC<{ channel: ReaderChannel; item: Item }> = ({ channel, item }) => {
    const { t } = useTranslation();
    const { PageView } = useAdapters().readerHost;
    const { attachPage, receiveMessage } = channel;
    const [status, setStatus] = useState<'loading' | 'opened' | 'failed'>('loading');
    const content = useItemContent(item);
    const format = getReaderFormat(item);
    const html = useQuery({
        queryKey: ['readerPageHtml', format],
        queryFn: () => loadPageHtml(format),
        staleTime: Infinity,
    });

    usePageMessage(channel, 'opened', () => setStatus('opened'));
    usePageMessage(channel, 'failed', () => setStatus('failed'));
    usePageMessage(channel, 'passageMissing', () => showErrorToast(t('reader.passageMissing')));
    usePageMessage(channel, 'link', ({ url }) =>
        Linking.openURL(url).catch(() => showErrorToast(t('reader.linkFailed'))),
    );

    if (status === 'failed') {
        return (
            <ErrorView
                title={t('reader.states.unreadableTitle')}
                message={t('reader.states.unreadableMessage')}
                // The download can be removed while it is open, so it is fetched again first.
                onRetry={() => content.refetch().then(() => setStatus('loading'))}
            />
        );
    }
    return (
        <>
            {html.data !== undefined && (
                <PageView
                    ref={attachPage}
                    html={html.data}
                    title={getItemTitle(item)}
                    hasEmbeds={
                        item.type === 'video' || /<iframe/.test(content.data?.contentHtml ?? '')
                    }
                    onMessage={receiveMessage}
                />
            )}
            {status === 'loading' && (
                <Box
                    backgroundColor="background"
                    style={[StyleSheet.absoluteFill, { paddingTop: TOP_BAR_HEIGHT }]}
                >
                    <ContentStatusView query={html} />
                </Box>
            )}
        </>
    );
};

import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TopAppBar } from '@/components/TopAppBar';
import { useItem } from '@/hooks/useItem';
import { useRouteParams } from '@/navigation/useRouteParams';

import { ItemReader } from '../components/ItemReader';
import { ReaderSkeleton } from '../components/ReaderSkeleton';
import { ReaderThemeProvider } from '../components/ReaderThemeProvider';

export const ReaderScreen: FC = () => {
    const { t } = useTranslation();
    const params = useRouteParams<'Reader'>();
    // A link that two devices saved is merged into the first copy while it is being fetched.
    const itemQuery = useItem(useItem(params.itemId).data?.mergedIntoId ?? params.itemId);

    return (
        <ReaderThemeProvider>
            <Screen>
                {itemQuery.data ? (
                    <ItemReader
                        key={JSON.stringify(params)}
                        item={itemQuery.data}
                        reference={params}
                    />
                ) : (
                    <>
                        <TopAppBar />
                        <QueryView query={itemQuery} skeleton={<ReaderSkeleton />}>
                            {() => (
                                <StatusView
                                    icon={FileQuestionMark}
                                    tone="neutral"
                                    title={t('library.detail.missingTitle')}
                                    message={t('library.detail.missingMessage')}
                                />
                            )}
                        </QueryView>
                    </>
                )}
            </Screen>
        </ReaderThemeProvider>
    );
};

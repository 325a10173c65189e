import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledGroup } from '@/components/LabeledGroup';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StepHeading } from '@/components/StepHeading';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';

import { ImportAppBar } from '../components/ImportAppBar';
import { KindleSyncStatus } from '../components/KindleSyncStatus';
import { OfflineNotice } from '../components/OfflineNotice';
import { RecentImports } from '../components/RecentImports';
import { SourceTile } from '../components/SourceTile';
import { useRecentImportJobs } from '../hooks/useImportJob';
import { isPending } from '../jobStatus';
import { type SourceName, SOURCES } from '../sources';

const READER_SOURCES: SourceName[] = ['kindle', 'kobo', 'apple_books'];
const LIST_SECTIONS = [
    { name: 'apps', sources: ['readwise', 'goodreads', 'zotero', 'snipd', 'x'] },
    { name: 'files', sources: ['pdf', 'markdown'] },
] as const;

export const ImportScreen: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const runIfEntitled = useEntitlementGuard();
    const jobs = useRecentImportJobs();
    const openGuide = (source: SourceName): void =>
        runIfEntitled(() => navigation.navigate('ImportGuide', { source }));

    return (
        <Screen>
            <ImportAppBar step={1} />
            <ScrollBody>
                <StepHeading
                    title={t('imports.picker.title')}
                    detail={t('imports.picker.detail')}
                />
                <OfflineNotice />
                <RecentImports title={t('imports.picker.pending')} jobs={jobs.filter(isPending)} />
                <LabeledGroup label={t('imports.picker.readers')}>
                    <Row gap="s" alignItems="stretch">
                        {READER_SOURCES.map((source) => (
                            <SourceTile
                                key={source}
                                source={source}
                                onPress={() => openGuide(source)}
                            />
                        ))}
                    </Row>
                    <KindleSyncStatus />
                </LabeledGroup>
                {LIST_SECTIONS.map(({ name, sources }) => (
                    <ListSection key={name} title={t(`imports.picker.${name}`)}>
                        {sources.map((source) => (
                            <ListRow
                                key={source}
                                icon={SOURCES[source].icon}
                                label={t(`imports.sources.${source}.name`)}
                                value={t(`imports.sources.${source}.hint`)}
                                onPress={() => openGuide(source)}
                            />
                        ))}
                    </ListSection>
                ))}
                <RecentImports
                    title={t('imports.picker.recent')}
                    jobs={jobs.filter((job) => !isPending(job))}
                />
            </ScrollBody>
        </Screen>
    );
};

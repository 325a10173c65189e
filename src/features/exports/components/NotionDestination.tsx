import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';

import type { NotionJob } from '../types';

export const NotionDestination: FC<{ job: NotionJob }> = ({ job }) => {
    const { t } = useTranslation();
    return (
        <ListSection title={t('exports.notion.result.destination')}>
            <ListRow
                icon={NotebookText}
                label={job.parentPageTitle || t('common.untitled')}
                subtitle={t('exports.notion.result.open')}
                onPress={() => void Linking.openURL(job.parentPageUrl)}
            />
        </ListSection>
    );
};

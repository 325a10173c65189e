import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Mail from 'lucide-react-native/icons/mail';
import Tag from 'lucide-react-native/icons/tag';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useReadingSummaries } from '@/features/stats/hooks/useReadingSummaries';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useTags } from '@/hooks/useTags';
import { useUser } from '@/hooks/useUser';
import { formatDuration } from '@/i18n/formatDuration';

import { countNewNewsletters } from '../newsletterCountRepository';

export const ReadingSection: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { inboxAddress } = useUser();
    const weekMinutes = useReadingSummaries().data?.week.totalMinutes;
    const tagCount = useTags().data?.length;
    const { data: newsletterCount } = useLocalQuery({
        queryKey: ['newNewsletterCount'],
        tables: ['items'],
        queryFn: countNewNewsletters,
    });

    return (
        <ListSection title={t('settings.more.reading')}>
            <ListRow
                icon={ChartNoAxesColumn}
                label={t('settings.more.stats')}
                value={weekMinutes ? formatDuration(weekMinutes) : ''}
                onPress={() => navigation.navigate('Stats')}
            />
            <ListRow
                icon={Mail}
                label={t('settings.more.newsletters')}
                subtitle={inboxAddress}
                maxSubtitleLineCount={1}
                value={
                    newsletterCount ? t('settings.more.newCount', { count: newsletterCount }) : ''
                }
                onPress={() => navigation.navigate('NewsletterInbox')}
            />
            <ListRow
                icon={Tag}
                label={t('settings.more.tags')}
                value={tagCount ? String(tagCount) : ''}
                onPress={() => navigation.navigate('Tags')}
            />
        </ListSection>
    );
};

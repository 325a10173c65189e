import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';

import { CardStackIllustration } from '../CardStackIllustration';

/** A session that has no card to show and no grade to summarize. */
export const EmptySessionView: FC<{ isPractice: boolean }> = ({ isPractice }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const keyPrefix = isPractice ? 'review.practice.empty' : 'review.home.noneDue';
    const handleOpenReview = (): void =>
        navigation.navigate('Home', { screen: 'Review' }, { pop: true });
    return (
        <ScrollBody>
            <StatusView
                illustration={<CardStackIllustration icon={isPractice ? Shuffle : Check} />}
                title={t(`${keyPrefix}.title`)}
                message={t(`${keyPrefix}.message`)}
                actions={[{ label: t('review.session.openReview'), onPress: handleOpenReview }]}
            />
        </ScrollBody>
    );
};

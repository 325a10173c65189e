import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { InlineBanner } from '@/components/InlineBanner';

import { useNewsletterInbox } from '../hooks/useNewsletterInbox';

/** Tells a lapsed user what happens to the mail that still arrives. */
export const HeldMailBanner: FC = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useNewsletterInbox().data?.heldCount;
    return (
        <InlineBanner
            tone="accent"
            icon={Hourglass}
            title={count ? t('newsletters.held.title', { count }) : t('newsletters.held.paused')}
            detail={t('newsletters.held.detail')}
            trailing={
                <ActionButton
                    isCompact
                    label={t('newsletters.held.subscribe')}
                    onPress={() => navigation.navigate('Paywall')}
                />
            }
        />
    );
};

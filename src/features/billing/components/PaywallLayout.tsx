import type { FC, PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { LegalLinks } from '@/components/LegalLinks';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { BenefitList } from './BenefitList';
import { PaywallBar } from './PaywallBar';
import { PaywallHeader } from './PaywallHeader';
import type { SubscriptionState } from '../subscriptionState';

interface PaywallLayoutProps extends PropsWithChildren {
    state: SubscriptionState;
    barAction: ReactNode;
}

export const PaywallLayout: FC<PaywallLayoutProps> = ({ state, barAction, children }) => {
    const insets = useSafeAreaInsets();
    const isNarrow = useIsNarrowLayout();
    return (
        <Box flex={1} backgroundColor="background">
            <PaywallBar>{barAction}</PaywallBar>
            <ScrollView
                bounces={false}
                contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
            >
                <PaywallHeader state={state} />
                <Box flexGrow={1} paddingHorizontal="xl" paddingTop="xxl" paddingBottom="s">
                    <Box flexGrow={1} gap="m">
                        {/* In a narrow layout, the benefits would push the plans off the screen. */}
                        {!isNarrow && <BenefitList />}
                        {children}
                        {isNarrow && <BenefitList />}
                    </Box>
                    <LegalLinks />
                </Box>
            </ScrollView>
        </Box>
    );
};

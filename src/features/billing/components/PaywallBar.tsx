import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';

/** A dark top bar that extends under the status bar. `children` sit at its trailing edge. */
export const PaywallBar: FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    return (
        <Box backgroundColor="featuredSurface" style={{ paddingTop: insets.top }}>
            <StatusBar style="light" />
            <Row minHeight={60} paddingHorizontal="l" justifyContent="space-between">
                <IconButton
                    icon={X}
                    label={t('common.close')}
                    color="onFeatured"
                    backgroundColor="featuredTrack"
                    onPress={() => navigation.goBack()}
                />
                {children}
            </Row>
        </Box>
    );
};

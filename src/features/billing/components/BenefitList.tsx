import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Download from 'lucide-react-native/icons/download';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

const BENEFITS = [
    { name: 'save', icon: BookmarkPlus, color: 'highlightYellow' },
    { name: 'import', icon: Download, color: 'highlightBlue' },
    { name: 'ask', icon: Sparkles, color: 'highlightGreen' },
] as const;

export const BenefitList: FC = () => {
    const { t } = useTranslation();
    return (
        <Box flexGrow={1} gap="l" paddingBottom="m">
            {BENEFITS.map(({ name, icon, color }) => (
                <Row key={name} gap="m">
                    <IconTile icon={icon} size={40} backgroundColor={color} />
                    <Box flex={1}>
                        <Text variant="labelLarge">{t(`billing.benefits.${name}.title`)}</Text>
                        <Text variant="bodySmall" color="onSurfaceMuted">
                            {t(`billing.benefits.${name}.detail`)}
                        </Text>
                    </Box>
                </Row>
            ))}
        </Box>
    );
};

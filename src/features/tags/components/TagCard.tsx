import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import type { FC } from 'react';

import { Box } from '@/components/Box';
import { IconTile } from '@/components/IconTile';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { SURFACE_PANEL_PROPS } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { hashText } from '@/utils/hashText';

import { TagMenuButton } from './TagMenuButton';
import { describeTagUsage } from '../describeTagUsage';
import type { TagUsage } from '../tagUsageRepository';

const TILE_COLORS = Object.values(HIGHLIGHT_COLORS).map(({ fill }) => fill);

export const TagCard: FC<{ tag: TagUsage }> = ({ tag }) => {
    const navigation = useNavigation();
    const tileColor = TILE_COLORS[hashText(tag.name) % TILE_COLORS.length];
    return (
        <Row
            {...SURFACE_PANEL_PROPS}
            padding="none"
            paddingRight="xs"
            marginHorizontal="xl"
            marginBottom="s"
        >
            <PressableBox
                onPress={() => navigation.navigate('TagDetail', { tagId: tag.id })}
                flex={1}
                flexDirection="row"
                alignItems="center"
                padding="m"
                gap="m"
            >
                <IconTile icon={Hash} size={40} backgroundColor={tileColor} />
                <Box flex={1}>
                    <Text variant="titleMedium" numberOfLines={2}>
                        {tag.name}
                    </Text>
                    <Text variant="bodySmall" color="onSurfaceMuted">
                        {describeTagUsage(tag)}
                    </Text>
                </Box>
            </PressableBox>
            <TagMenuButton tag={tag} />
        </Row>
    );
};

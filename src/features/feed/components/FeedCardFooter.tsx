import Heart from 'lucide-react-native/icons/heart';
import Share from 'lucide-react-native/icons/share';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { SourceLine } from '@/components/SourceLine';
import { ShareHighlightSheet } from '@/features/sharing/components/ShareHighlightSheet';
import { useOpenHighlightSource } from '@/hooks/useOpenHighlightSource';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { SourcedHighlight } from '@/services/database/highlightRepository';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

const SURFACE_COLORS = { icon: 'onSurfaceVariant', favorite: 'accent' } as const;
const FEATURED_COLORS = { icon: 'onFeatured', favorite: 'brand' } as const;

interface FeedCardFooterProps {
    highlight: SourcedHighlight;
    isOnFeatured?: boolean;
}

/** The source of a highlight, which opens it, and the favorite and share buttons. */
export const FeedCardFooter: FC<FeedCardFooterProps> = ({ highlight, isOnFeatured }) => {
    const { t } = useTranslation();
    const openSource = useOpenHighlightSource();
    const updateHighlight = useUpdateRecord('highlight');
    const [isSharing, setIsSharing] = useState(false);
    const { id, title, isFavorite } = highlight;
    const colors = isOnFeatured ? FEATURED_COLORS : SURFACE_COLORS;
    const handleFavorite = (): void => {
        playHaptic('selection');
        updateHighlight(id, { isFavorite: !isFavorite });
    };

    return (
        <Row paddingTop="xs">
            <PressableBox
                aria-label={t('feed.openSource', { title: title || t('common.untitled') })}
                onPress={() => openSource(highlight)}
                flex={1}
                minHeight={MIN_TOUCH_SIZE}
                justifyContent="center"
            >
                <SourceLine source={highlight} isOnFeatured={isOnFeatured} />
            </PressableBox>
            <IconButton
                icon={Heart}
                label={t(isFavorite ? 'feed.unfavorite' : 'feed.favorite')}
                color={isFavorite ? colors.favorite : colors.icon}
                isFilled={isFavorite}
                onPress={handleFavorite}
            />
            <IconButton
                icon={Share}
                label={t('feed.share')}
                color={colors.icon}
                onPress={() => setIsSharing(true)}
            />
            <ShareHighlightSheet
                highlight={highlight}
                isOpen={isSharing}
                onClose={() => setIsSharing(false)}
            />
        </Row>
    );
};

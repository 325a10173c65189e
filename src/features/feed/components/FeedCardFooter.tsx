import Share from 'lucide-react-native/icons/share';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteButton } from '@/components/FavoriteButton';
import { IconButton } from '@/components/IconButton';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { SourceLine } from '@/components/SourceLine';
import { ShareHighlightSheet } from '@/features/sharing/components/ShareHighlightSheet';
import { useOpenHighlightSource } from '@/hooks/useOpenHighlightSource';
import type { SourcedHighlight } from '@/services/database/highlightRepository';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

interface FeedCardFooterProps {
    highlight: SourcedHighlight;
    isOnFeatured?: boolean;
}

/** The source of a highlight, which opens it, and the favorite and share buttons. */
export const FeedCardFooter: FC<FeedCardFooterProps> = ({ highlight, isOnFeatured }) => {
    const { t } = useTranslation();
    const openSource = useOpenHighlightSource();
    const [isSharing, setIsSharing] = useState(false);
    const title = highlight.title || t('common.untitled');

    return (
        <Row paddingTop="xs">
            <PressableBox
                aria-label={t('feed.openSource', { title })}
                onPress={() => openSource(highlight)}
                flex={1}
                minHeight={MIN_TOUCH_SIZE}
                justifyContent="center"
            >
                <SourceLine source={highlight} isOnFeatured={isOnFeatured} />
            </PressableBox>
            <FavoriteButton entity="highlight" record={highlight} isOnFeatured={isOnFeatured} />
            <IconButton
                icon={Share}
                label={t('feed.share')}
                color={isOnFeatured ? 'onFeatured' : 'onSurface'}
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

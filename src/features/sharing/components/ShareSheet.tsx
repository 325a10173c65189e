import ImageIcon from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import { type FC, type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { ModalSheet } from '@/components/ModalSheet';
import { useAdapters } from '@/platform/AdaptersContext';

import { useShare } from '../hooks/useShare';

interface ShareSheetProps extends PropsWithChildren {
    isOpen: boolean;
    title: string;
    /** The content when it is shared as text. */
    text: string;
    onClose: () => void;
}

/** Previews `children` on a featured surface, and shares that preview as an image. */
export const ShareSheet: FC<ShareSheetProps> = ({ text, children, ...sheetProps }) => {
    const { t } = useTranslation();
    const { highlightSharing } = useAdapters();
    const previewRef = useRef<View>(null);
    const imageShare = useShare(() => {
        if (!previewRef.current) throw new Error('previewRef is not mounted');
        return highlightSharing.shareImage(previewRef.current);
    }, sheetProps.onClose);
    const textShare = useShare(() => highlightSharing.shareText(text), sheetProps.onClose);

    return (
        <ModalSheet {...sheetProps}>
            {/* The corners are rounded outside the captured view, so that the image is opaque. */}
            <Box borderRadius="featured" overflow="hidden" marginBottom="xs">
                <View ref={previewRef} collapsable={false}>
                    <Box backgroundColor="featuredSurface" padding="xxl" gap="xl">
                        {children}
                    </Box>
                </View>
            </Box>
            <ActionButton
                icon={ImageIcon}
                label={t('sharing.shareImage')}
                isLoading={imageShare.isPending}
                onPress={imageShare.mutate}
            />
            <ActionButton
                variant="tonal"
                icon={Type}
                label={t('sharing.shareText')}
                isLoading={textShare.isPending}
                onPress={textShare.mutate}
            />
        </ModalSheet>
    );
};

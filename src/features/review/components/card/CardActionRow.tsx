import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type LucideIcon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { Highlight } from '@/services/api/types';
import { playHaptic } from '@/services/haptics';

import type { CardSheetName } from './CardSheets';

interface CardAction {
    icon: LucideIcon;
    label: string;
    accessibilityLabel?: string;
    isActive?: boolean;
    onPress: () => void;
}

interface CardActionRowProps {
    highlight: Highlight;
    onOpenSheet: (name: CardSheetName) => void;
}

export const CardActionRow: FC<CardActionRowProps> = ({ highlight, onOpenSheet }) => {
    const { t } = useTranslation();
    const updateHighlight = useUpdateRecord('highlight');
    const { id, isFavorite } = highlight;
    const handleFavorite = (): void => {
        playHaptic('selection');
        updateHighlight(id, { isFavorite: !isFavorite });
    };
    const actions: CardAction[] = [
        {
            icon: Heart,
            label: t('review.card.favorite'),
            accessibilityLabel: isFavorite ? t('review.card.unfavorite') : undefined,
            isActive: isFavorite,
            onPress: handleFavorite,
        },
        { icon: PenLine, label: t('review.card.edit'), onPress: () => onOpenSheet('editMenu') },
        { icon: Share, label: t('review.card.share'), onPress: () => onOpenSheet('share') },
        { icon: Ellipsis, label: t('common.more'), onPress: () => onOpenSheet('moreMenu') },
    ];

    return (
        <Row paddingHorizontal="s" borderTopWidth={1} borderColor="outlineVariant">
            {actions.map(({ icon, label, accessibilityLabel, isActive, onPress }) => {
                const color = isActive ? 'accent' : 'onSurfaceVariant';
                return (
                    <PressableBox
                        key={label}
                        aria-label={accessibilityLabel ?? label}
                        onPress={onPress}
                        flex={1}
                        minHeight={64}
                        alignItems="center"
                        justifyContent="center"
                        gap="xs"
                    >
                        <Icon icon={icon} color={color} isFilled={isActive} />
                        <Text variant="labelSmall" color={color} maxFontSizeMultiplier={1.3}>
                            {label}
                        </Text>
                    </PressableBox>
                );
            })}
        </Row>
    );
};

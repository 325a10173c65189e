import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';

/** A tag of an item or highlight. Pressing it removes it. */
export const TagChip: FC<{ name: string; onRemove: () => void }> = ({ name, onRemove }) => {
    const { t } = useTranslation();
    return (
        <PressableBox
            aria-label={t('tags.remove', { name })}
            onPress={onRemove}
            hitSlop={6}
            flexDirection="row"
            alignItems="center"
            minHeight={32}
            maxWidth="100%"
            paddingLeft="m"
            paddingRight="s"
            gap="xs"
            borderRadius="round"
            backgroundColor="surfaceVariant"
        >
            <Text
                variant="labelMedium"
                color="onSurfaceVariant"
                numberOfLines={1}
                flexShrink={1}
                maxFontSizeMultiplier={1.6}
            >
                #{name}
            </Text>
            <Icon icon={X} size={14} color="onSurfaceVariant" />
        </PressableBox>
    );
};

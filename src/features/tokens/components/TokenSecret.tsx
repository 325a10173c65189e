import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { copyText } from '@/components/copyText';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';

interface TokenSecretProps {
    token: Schemas['NewTokenResponse'];
    onDone: () => void;
}

export const TokenSecret: FC<TokenSecretProps> = ({ token, onDone }) => {
    const { t } = useTranslation();
    const [isCopied, setIsCopied] = useState(false);
    const handleCopy = async (): Promise<void> => setIsCopied(await copyText(token.secret));
    return (
        <>
            <Text color="onSurfaceVariant">{t('tokens.secret.message')}</Text>
            <FeaturedPanel gap="s">
                <Text variant="overline" color="brand">
                    {token.name}
                </Text>
                <Text selectable variant="bodyLarge" color="onFeatured" marginBottom="s">
                    {token.secret}
                </Text>
                <ActionButton
                    variant="brand"
                    icon={isCopied ? Check : Copy}
                    label={isCopied ? t('tokens.secret.copied') : t('tokens.secret.copy')}
                    onPress={handleCopy}
                />
            </FeaturedPanel>
            <ActionButton variant="tonal" label={t('common.done')} onPress={onDone} />
        </>
    );
};

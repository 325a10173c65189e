import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { InlineBanner } from '@/components/InlineBanner';
import { ListSection } from '@/components/ListSection';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';

import { ConnectionSection } from './ConnectionSection';
import { TokenRow } from './TokenRow';
import type { ApiToken } from '../hooks/useApiTokens';

interface TokenListProps {
    tokens: ApiToken[];
    isOnline: boolean;
    onCreate: () => void;
}

export const TokenList: FC<TokenListProps> = ({ tokens, isOnline, onCreate }) => {
    const { t } = useTranslation();
    const createAction = {
        label: t('tokens.newToken'),
        icon: Plus,
        isDisabled: !isOnline,
        onPress: onCreate,
    };
    return (
        <ScrollBody>
            {!isOnline && (
                <InlineBanner
                    icon={WifiOff}
                    title={t('tokens.offline.title')}
                    detail={t('tokens.offline.message')}
                />
            )}
            {tokens.length === 0 ? (
                <StatusView
                    icon={KeyRound}
                    title={t('tokens.emptyTitle')}
                    message={t('tokens.introduction')}
                    actions={[createAction]}
                />
            ) : (
                <>
                    <Text color="onSurfaceVariant" paddingHorizontal="xs">
                        {t('tokens.introduction')}
                    </Text>
                    <ListSection title={t('tokens.listTitle')}>
                        {tokens.map((token) => (
                            <TokenRow key={token.id} token={token} isOnline={isOnline} />
                        ))}
                    </ListSection>
                    <ActionButton {...createAction} />
                </>
            )}
            <ConnectionSection />
        </ScrollBody>
    );
};

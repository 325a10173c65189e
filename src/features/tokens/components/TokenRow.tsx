import KeyRound from 'lucide-react-native/icons/key-round';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toast';
import { describeRequestError } from '@/i18n/describeRequestError';
import { formatShortDate } from '@/i18n/formatDate';

import { type ApiToken, useRevokeToken } from '../hooks/useApiTokens';

export const TokenRow: FC<{ token: ApiToken; isOnline: boolean }> = ({ token, isOnline }) => {
    const { t } = useTranslation();
    const { id, name, lastUsedAt } = token;
    const revocation = useRevokeToken(id);
    const [isConfirming, setIsConfirming] = useState(false);

    const handleRevoked = (): void => {
        setIsConfirming(false);
        showToast({ message: t('tokens.revoke.done') });
    };

    return (
        <>
            <ListRow
                icon={KeyRound}
                label={name}
                subtitle={
                    lastUsedAt
                        ? t('tokens.lastUsed', { date: formatShortDate(new Date(lastUsedAt)) })
                        : t('tokens.neverUsed')
                }
                trailing={
                    <ActionButton
                        isCompact
                        variant="tonal"
                        label={t('tokens.revoke.label')}
                        accessibilityLabel={t('tokens.revoke.labelWithName', { name })}
                        isDisabled={!isOnline}
                        onPress={() => setIsConfirming(true)}
                    />
                }
            />
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('tokens.revoke.title', { name })}
                message={t('tokens.revoke.message')}
                confirmLabel={t('tokens.revoke.confirm')}
                errorMessage={revocation.error && describeRequestError(revocation.error)}
                isPending={revocation.isPending}
                onConfirm={() => revocation.mutate(undefined, { onSuccess: handleRevoked })}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
};

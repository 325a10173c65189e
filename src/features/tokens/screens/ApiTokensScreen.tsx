import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ModalSheet';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TopAppBar } from '@/components/TopAppBar';
import { useIsOnline } from '@/hooks/useIsOnline';

import { NewTokenForm } from '../components/NewTokenForm';
import { TokenList } from '../components/TokenList';
import { useApiTokens } from '../hooks/useApiTokens';

export const ApiTokensScreen: FC = () => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const tokensQuery = useApiTokens();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const openSheet = (): void => setIsSheetOpen(true);
    const closeSheet = (): void => setIsSheetOpen(false);

    return (
        <Screen>
            <TopAppBar title={t('tokens.title')} />
            {isOnline || tokensQuery.data ? (
                <QueryView query={tokensQuery}>
                    {(tokens) => (
                        <TokenList tokens={tokens} isOnline={isOnline} onCreate={openSheet} />
                    )}
                </QueryView>
            ) : (
                <StatusView
                    icon={WifiOff}
                    tone="neutral"
                    title={t('tokens.offline.title')}
                    message={t('tokens.offline.message')}
                />
            )}
            <ModalSheet isOpen={isSheetOpen} title={t('tokens.newToken')} onClose={closeSheet}>
                <NewTokenForm onDone={closeSheet} />
            </ModalSheet>
        </Screen>
    );
};

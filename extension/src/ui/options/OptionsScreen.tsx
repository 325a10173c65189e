import type { FC } from 'react';

import { AccountPanel } from './AccountPanel';
import { ConnectForm } from './ConnectForm';
import { HighlightingSection } from './HighlightingSection';
import { KindleSection } from './KindleSection';
import { ShortcutSection } from './ShortcutSection';
import { XSection } from './XSection';
import { t } from '../../i18n';
import { connectionItem } from '../../services/storage';
import { Introduction } from '../components/Introduction';
import { StatusBanner } from '../components/StatusBanner';
import { Wordmark } from '../components/Wordmark';
import { useStoredValue } from '../hooks/useStoredValue';

export const OptionsScreen: FC = () => {
    const connection = useStoredValue(connectionItem);
    if (!connection) {
        return (
            <div className="connect-screen">
                <Introduction />
                <ConnectForm />
            </div>
        );
    }
    return (
        <>
            <header className="title-bar">
                <h1>{t('common.settings')}</h1>
                <Wordmark />
            </header>
            <AccountPanel connection={connection} />
            <StatusBanner connection={connection} />
            {connection.isRevoked && <ConnectForm initialApiUrl={connection.apiUrl} />}
            <HighlightingSection />
            <KindleSection />
            <XSection />
            <ShortcutSection />
        </>
    );
};

import { useSuspenseQuery } from '@tanstack/react-query';
import { BookOpen, Settings } from 'lucide-react';
import type { FC } from 'react';
import { browser } from 'wxt/browser';

import { SaveForm } from './SaveForm';
import { SiteSwitch } from './SiteSwitch';
import type { WebTab } from './useSaveForm';
import { t } from '../../i18n';
import { isWebUrl } from '../../pages/urls';
import { connectionItem } from '../../services/storage';
import { Button } from '../components/Button';
import { Introduction } from '../components/Introduction';
import { KindleStatusRow } from '../components/KindleStatusRow';
import { StatusBanner } from '../components/StatusBanner';
import { Wordmark } from '../components/Wordmark';
import { useStoredValue } from '../hooks/useStoredValue';

export const PopupScreen: FC = () => {
    const connection = useStoredValue(connectionItem);
    const { data: tab } = useSuspenseQuery({
        queryKey: ['activeTab'],
        queryFn: findActiveWebTab,
        staleTime: Infinity,
    });
    const handleOpenOptions = (): void => void browser.runtime.openOptionsPage();

    if (!connection) {
        return (
            <>
                <Introduction />
                <Button variant="filled" onClick={handleOpenOptions}>
                    {t('connect.start')}
                </Button>
            </>
        );
    }
    return (
        <>
            <header className="title-bar">
                <Wordmark />
                <button
                    className="icon-button"
                    aria-label={t('common.settings')}
                    onClick={handleOpenOptions}
                >
                    <Settings size={20} />
                </button>
            </header>
            <StatusBanner connection={connection} onReconnect={handleOpenOptions} />
            {tab ? (
                <SaveForm tab={tab} />
            ) : (
                <div className="status-view">
                    <span className="icon-circle">
                        <BookOpen size={32} />
                    </span>
                    <h1>{t('popup.unsupported')}</h1>
                    <p>{t('popup.unsupportedDetail')}</p>
                </div>
            )}
            <div className="panel">
                {tab && <SiteSwitch url={tab.url} />}
                <KindleStatusRow />
            </div>
        </>
    );
};

async function findActiveWebTab(): Promise<WebTab | null> {
    const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
    if (tab?.id === undefined || !isWebUrl(tab.url)) return null;
    return { id: tab.id, url: tab.url, title: tab.title || tab.url };
}

import { CircleAlert, ExternalLink, RefreshCw } from 'lucide-react';
import type { FC } from 'react';

import { formatShortDate } from '@/i18n/formatDate';

import { Button } from './Button';
import { ListRow } from './ListRow';
import { t } from '../../i18n';
import { getNotebookUrl } from '../../kindle/amazonStores';
import type { KindleState } from '../../kindle/syncState';
import { sendMessage } from '../../services/messaging';
import { connectionItem, kindleStateItem } from '../../services/storage';
import { useSettings } from '../hooks/useSettings';
import { useStoredValue } from '../hooks/useStoredValue';

export const KindleStatusRow: FC = () => {
    const state = useStoredValue(kindleStateItem);
    const connection = useStoredValue(connectionItem);
    const { amazonStore, isKindleEnabled } = useSettings();
    if (!isKindleEnabled) return null;

    const result = state.progress ? null : state.lastResult;
    return (
        <div aria-live="polite">
            <ListRow icon={result?.failure ? CircleAlert : RefreshCw} {...describeState(state)}>
                <Button
                    variant="tonal"
                    isLoading={state.progress !== null}
                    disabled={connection?.isRevoked}
                    onClick={() => sendMessage('syncKindle')}
                >
                    {t('kindle.syncNow')}
                </Button>
            </ListRow>
            <div className="list-row-footer">
                {result?.failure === 'signedOut' && (
                    <a
                        className="button text"
                        href={getNotebookUrl(amazonStore)}
                        target="_blank"
                        rel="noreferrer"
                    >
                        {t('kindle.signIn')}
                        <ExternalLink size={14} />
                    </a>
                )}
                {result && result.incompleteCount > 0 && (
                    <small>{t('kindle.incomplete', { count: result.incompleteCount })}</small>
                )}
            </div>
        </div>
    );
};

function describeState({ progress, lastResult }: KindleState): { title: string; detail: string } {
    if (progress) {
        const bookCount = progress.changedBooks.length;
        const bookNumber = Math.min(progress.bookIndex + 1, bookCount);
        const isListing = progress.libraryQuery !== null || bookCount === 0;
        return {
            title: t('kindle.syncing'),
            detail: isListing
                ? t('kindle.listing')
                : t('kindle.progress', { bookNumber, bookCount }),
        };
    }
    if (!lastResult) return { title: t('kindle.never'), detail: t('kindle.neverDetail') };
    const finishedAt = new Date(lastResult.finishedAt);
    const time = finishedAt.toLocaleTimeString(undefined, { timeStyle: 'short' });
    return lastResult.failure
        ? { title: t('kindle.stopped'), detail: t(`kindle.failures.${lastResult.failure}`) }
        : {
              title: t('kindle.done', { date: formatShortDate(finishedAt) }),
              detail: t('kindle.result', { count: lastResult.highlightCount, time }),
          };
}

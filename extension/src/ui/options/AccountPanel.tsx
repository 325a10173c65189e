import { CircleAlert } from 'lucide-react';
import { type FC, useState } from 'react';

import { t } from '../../i18n';
import { sendMessage } from '../../services/messaging';
import { type Connection, queueItem } from '../../services/storage';
import { Button } from '../components/Button';
import { InlineBanner } from '../components/InlineBanner';
import { useStoredValue } from '../hooks/useStoredValue';

export const AccountPanel: FC<{ connection: Connection }> = ({ connection }) => {
    const unsentCount = useStoredValue(queueItem).length;
    const [isConfirming, setIsConfirming] = useState(false);
    const handleDisconnect = (): void => void sendMessage('disconnectAccount');
    return (
        <>
            <div className="featured-panel account-panel">
                <div>
                    <p className="overline">{t('account.label')}</p>
                    <h2>{connection.profile.email}</h2>
                    <small>{new URL(connection.apiUrl).host}</small>
                </div>
                <Button
                    variant="tonal"
                    onClick={unsentCount > 0 ? () => setIsConfirming(true) : handleDisconnect}
                >
                    {t('account.disconnect')}
                </Button>
            </div>
            {isConfirming && unsentCount > 0 && (
                <InlineBanner
                    isError
                    icon={CircleAlert}
                    title={t('account.confirm')}
                    detail={t('status.unsentCount', { count: unsentCount })}
                >
                    <Button variant="text" onClick={handleDisconnect}>
                        {t('account.confirmAction')}
                    </Button>
                    <Button variant="text" onClick={() => setIsConfirming(false)}>
                        {t('common.cancel')}
                    </Button>
                </InlineBanner>
            )}
        </>
    );
};

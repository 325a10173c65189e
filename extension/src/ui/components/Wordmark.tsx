import type { FC } from 'react';

import { t } from '../../i18n';

export const Wordmark: FC = () => (
    <div className="wordmark">
        <img src="/icon/96.png" alt="" width={28} height={28} />
        {t('manifest.name')}
    </div>
);

import type { FC } from 'react';

import { Wordmark } from './Wordmark';
import { t } from '../../i18n';

export const Introduction: FC = () => (
    <div className="status-view">
        <Wordmark />
        <figure className="sample-quote" aria-hidden>
            {t('connect.quoteStart')}
            <mark>{t('connect.quoteHighlight')}</mark>
            {t('connect.quoteEnd')}
            <small>{t('connect.quoteAuthor')}</small>
        </figure>
        <h1>{t('connect.heading')}</h1>
        <p>{t('connect.summary')}</p>
    </div>
);

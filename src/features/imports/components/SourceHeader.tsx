import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FeaturedHeader } from '@/components/FeaturedHeader';

import { type SourceName, SOURCES } from '../sources';

export const SourceHeader: FC<{ source: SourceName }> = ({ source }) => {
    const { t } = useTranslation();
    return (
        <FeaturedHeader
            icon={SOURCES[source].icon}
            title={t(`imports.sources.${source}.heading`)}
            detail={t(`imports.sources.${source}.summary`)}
        />
    );
};

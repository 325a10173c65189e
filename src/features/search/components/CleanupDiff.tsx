import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';

import { CleanupChange } from './CleanupChange';

export const CleanupDiff: FC<{ cleanup: Schemas['CleanupResponse'] }> = ({
    cleanup: { text, segments },
}) => {
    const { t } = useTranslation();
    return (
        <Text variant="quoteSmall" aria-label={t('search.cleanup.previewLabel', { text })}>
            {segments.map((segment, index) =>
                segment.originalText === segment.cleanedText ? (
                    segment.originalText
                ) : (
                    <CleanupChange key={index} {...segment} />
                ),
            )}
        </Text>
    );
};

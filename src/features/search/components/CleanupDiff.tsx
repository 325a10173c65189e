import { type FC, Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { Schemas } from '@/services/api/types';
import { useAppTheme } from '@/theme/theme';

/** The text with its removals struck through and its insertions underlined. */
export const CleanupDiff: FC<{ cleanup: Schemas['CleanupResponse'] }> = ({ cleanup }) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Text
            variant="quoteSmall"
            aria-label={t('search.cleanup.previewLabel', { text: cleanup.text })}
        >
            {cleanup.segments.map(({ originalText, cleanedText }, index) =>
                originalText === cleanedText ? (
                    originalText
                ) : (
                    <Fragment key={index}>
                        <Text
                            variant="quoteSmall"
                            color="error"
                            textDecorationLine="line-through"
                            style={{ backgroundColor: colors.errorContainer }}
                        >
                            {originalText.replaceAll('\n', '¶')}
                        </Text>
                        {originalText.trim() && cleanedText.trim() ? ' ' : null}
                        <Text
                            variant="quoteSmall"
                            color="success"
                            textDecorationLine="underline"
                            style={{ backgroundColor: colors.successContainer }}
                        >
                            {cleanedText}
                        </Text>
                    </Fragment>
                ),
            )}
        </Text>
    );
};

import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Info from 'lucide-react-native/icons/info';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';

import type { ImportJob } from '../types';

/** What an import leaves out or changes, and why. */
export const JobNotices: FC<{ job: ImportJob }> = ({ job: { counts, summary } }) => {
    const { t } = useTranslation();
    const duplicates = { reason: 'duplicate' as const, count: counts.duplicateCount };
    const skipped = [duplicates, ...summary.skipped].filter(({ count }) => count > 0);
    return (
        <>
            {skipped.length > 0 && (
                <ListSection title={t('imports.preview.skippedLabel')}>
                    {skipped.map(({ reason, count }) => (
                        <ListRow
                            key={reason}
                            icon={reason === 'duplicate' ? CopyCheck : CircleMinus}
                            label={t(`imports.skipped.${reason}.label`, { count })}
                            subtitle={t(`imports.skipped.${reason}.detail`)}
                        />
                    ))}
                </ListSection>
            )}
            {summary.warnings.length > 0 && (
                <ListSection title={t('imports.preview.warningsLabel')}>
                    {summary.warnings.map(({ reason, count }) => (
                        <ListRow
                            key={reason}
                            icon={Info}
                            label={t(`imports.warnings.${reason}.label`, { count })}
                            subtitle={t(`imports.warnings.${reason}.detail`)}
                        />
                    ))}
                </ListSection>
            )}
        </>
    );
};

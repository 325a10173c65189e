import BookOpen from 'lucide-react-native/icons/book-open';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricTile } from '@/components/MetricTile';
import { Row } from '@/components/Row';

import type { ImportJob } from '../types';

export const CountTiles: FC<{ job: ImportJob }> = ({ job }) => {
    const { t, i18n } = useTranslation();
    const { itemCount, noteOnlyItemCount, highlightCount, noteCount } = job.counts;
    const itemKind = job.summary.hasOnlyBooks ? 'books' : 'items';
    return (
        <Row gap="m">
            <MetricTile
                icon={BookOpen}
                value={itemCount.toLocaleString(i18n.language)}
                label={t(`imports.tiles.${itemKind}`, { count: itemCount })}
                detail={
                    noteOnlyItemCount > 0
                        ? t('imports.tiles.noteOnlyItems', { count: noteOnlyItemCount })
                        : undefined
                }
            />
            <MetricTile
                icon={Highlighter}
                value={highlightCount.toLocaleString(i18n.language)}
                label={t('imports.tiles.highlights', { count: highlightCount })}
                detail={noteCount > 0 ? t('imports.tiles.notes', { count: noteCount }) : undefined}
            />
        </Row>
    );
};

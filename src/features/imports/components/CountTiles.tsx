import BookOpen from 'lucide-react-native/icons/book-open';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricTile } from '@/components/MetricTile';
import { Row } from '@/components/Row';
import { formatCount } from '@/i18n/formatNumber';

import type { ImportJob } from '../types';

export const CountTiles: FC<{ job: ImportJob }> = ({ job }) => {
    const { t } = useTranslation();
    const { itemCount, noteOnlyItemCount, highlightCount, noteCount } = job.counts;
    const itemKind = job.summary.hasOnlyBooks ? 'books' : 'items';
    return (
        <Row gap="m">
            <MetricTile
                icon={BookOpen}
                value={formatCount(itemCount)}
                label={t(`imports.tiles.${itemKind}`, { count: itemCount })}
                detail={
                    noteOnlyItemCount > 0
                        ? t('imports.tiles.noteOnlyItems', { count: noteOnlyItemCount })
                        : undefined
                }
            />
            <MetricTile
                icon={Highlighter}
                value={formatCount(highlightCount)}
                label={t('imports.tiles.highlights', { count: highlightCount })}
                detail={noteCount > 0 ? t('imports.tiles.notes', { count: noteCount }) : undefined}
            />
        </Row>
    );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledGroup } from '@/components/LabeledGroup';
import { Row } from '@/components/Row';
import { SourceLine } from '@/components/SourceLine';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import type { ImportJob } from '../types';

export const ItemSummaryList: FC<Pick<ImportJob, 'summary'>> = ({ summary }) => {
    const { t } = useTranslation();
    if (summary.items.length === 0) return null;

    const unlistedCount = summary.changedItemCount - summary.items.length;
    return (
        <LabeledGroup label={t('imports.preview.itemsLabel')}>
            <SurfacePanel gap="m">
                {summary.items.map((item, index) => (
                    <Row key={index} accessible justifyContent="space-between" gap="m">
                        <SourceLine source={item} />
                        {item.highlightCount > 0 && (
                            <Text
                                variant="labelSmall"
                                color="onSurfaceMuted"
                                flexShrink={0}
                                maxFontSizeMultiplier={1.3}
                            >
                                {t('common.highlightCount', { count: item.highlightCount })}
                            </Text>
                        )}
                    </Row>
                ))}
                {unlistedCount > 0 && (
                    <Text variant="bodySmall" color="onSurfaceMuted">
                        {t('imports.preview.moreItems', { count: unlistedCount })}
                    </Text>
                )}
            </SurfacePanel>
        </LabeledGroup>
    );
};

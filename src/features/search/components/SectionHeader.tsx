import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';

import type { ResultSection } from '../resultRows';

export const SectionHeader: FC<{ section: ResultSection }> = ({ section }) => {
    const { t } = useTranslation();
    const countLabel = `${section.ids.length}${section.isTruncated ? '+' : ''}`;
    return (
        <Row
            justifyContent="space-between"
            flexWrap="wrap"
            paddingHorizontal="xl"
            paddingTop="m"
            paddingBottom="s"
        >
            <SectionLabel>{`${t(`search.sections.${section.name}`)} · ${countLabel}`}</SectionLabel>
            <Text variant="labelSmall" color="onSurfaceMuted">
                {section.detail}
            </Text>
        </Row>
    );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from './SegmentedControl';

const RECORD_KINDS = ['items', 'highlights'] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

interface RecordKindControlProps {
    value: RecordKind;
    onChange: (kind: RecordKind) => void;
}

/** Switches a list between items and highlights. */
export const RecordKindControl: FC<RecordKindControlProps> = (props) => {
    const { t } = useTranslation();
    const options = RECORD_KINDS.map((value) => ({ value, label: t(`library.kinds.${value}`) }));
    return <SegmentedControl {...props} label={t('library.kinds.label')} options={options} />;
};

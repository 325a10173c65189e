import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Table from 'lucide-react-native/icons/table';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { IconTile } from '@/components/IconTile';
import { LabeledGroup } from '@/components/LabeledGroup';
import { OptionCard } from '@/components/OptionCard';

import type { ExportFormat } from '../types';

const OPTIONS = [
    { format: 'markdown', icon: FileText, color: 'highlightYellow' },
    { format: 'csv', icon: Table, color: 'highlightGreen' },
    { format: 'obsidian', icon: Gem, color: 'highlightPink' },
    { format: 'notion', icon: NotebookText, color: 'highlightBlue' },
] as const;

interface FormatPickerProps {
    value: ExportFormat;
    onChange: (format: ExportFormat) => void;
}

export const FormatPicker: FC<FormatPickerProps> = ({ value, onChange }) => {
    const { t } = useTranslation();
    return (
        <LabeledGroup label={t('exports.formatLabel')}>
            <Box role="radiogroup" aria-label={t('exports.formatLabel')} gap="s">
                {OPTIONS.map(({ format, icon, color }) => (
                    <OptionCard
                        key={format}
                        title={t(`exports.formats.${format}.name`)}
                        detail={t(`exports.formats.${format}.detail`)}
                        trailing={<IconTile icon={icon} backgroundColor={color} />}
                        isSelected={format === value}
                        onSelect={() => onChange(format)}
                    />
                ))}
            </Box>
        </LabeledGroup>
    );
};

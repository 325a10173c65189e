import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { LabeledGroup } from '@/components/LabeledGroup';
import { ModalSheet } from '@/components/ModalSheet';
import { OptionCard } from '@/components/OptionCard';
import type { Tag } from '@/services/api/types';

import { useScopeCounts } from '../hooks/useScopeCounts';
import type { ScopeCounts } from '../scopeRepository';
import { TagChoices } from './TagChoices';

interface ScopePickerProps {
    /** Null selects the whole library. */
    tag: Tag | null;
    onChange: (tag: Tag | null) => void;
}

export const ScopePicker: FC<ScopePickerProps> = ({ tag, onChange }) => {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { data: libraryCounts } = useScopeCounts();
    const { data: tagCounts } = useScopeCounts(tag?.id);

    const describeCounts = (counts?: ScopeCounts): string | undefined =>
        counts &&
        t('exports.scope.summary', {
            highlights: t('common.highlightCount', { count: counts.highlightCount }),
            items: t('common.itemCount', { count: counts.itemCount }),
        });
    const handleTagSelect = (selectedTag: Tag): void => {
        onChange(selectedTag);
        setIsSheetOpen(false);
    };

    return (
        <LabeledGroup label={t('exports.scope.label')}>
            <Box role="radiogroup" aria-label={t('exports.scope.label')} gap="s">
                <OptionCard
                    title={t('exports.scope.everything')}
                    detail={describeCounts(libraryCounts)}
                    isSelected={tag === null}
                    onSelect={() => onChange(null)}
                />
                <OptionCard
                    title={tag ? `#${tag.name}` : t('exports.scope.oneTag')}
                    detail={tag ? describeCounts(tagCounts) : t('exports.scope.chooseTag')}
                    trailing={<Icon icon={ChevronRight} size={18} color="onSurfaceMuted" />}
                    isSelected={tag !== null}
                    onSelect={() => setIsSheetOpen(true)}
                />
            </Box>
            <ModalSheet
                title={t('exports.scope.chooseTag')}
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            >
                <TagChoices selectedTagId={tag?.id} onSelect={handleTagSelect} />
            </ModalSheet>
        </LabeledGroup>
    );
};

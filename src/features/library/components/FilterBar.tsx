import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Box } from '@/components/Box';
import { ChoiceChip } from '@/components/ChoiceChip';
import { IconButton } from '@/components/IconButton';
import { ITEM_TYPE_ICONS } from '@/components/itemTypeIcons';
import { Row } from '@/components/Row';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Item } from '@/services/api/types';

import { LocationTabs } from './LocationTabs';
import { OrderSheet } from './OrderSheet';
import { useIsLibraryEmpty, useLibraryItemCount } from '../hooks/useLibraryQueries';
import { ITEM_ORDERS } from '../libraryRepository';
import { updateFilter, useFilterStore } from '../stores/filterStore';

const TYPE_FILTERS = [null, ...(Object.keys(ITEM_TYPE_ICONS) as Item['type'][])];
const ORDER_ICONS = {
    newest: CalendarArrowDown,
    oldest: CalendarArrowUp,
    lastOpened: BookOpen,
    title: ArrowDownAZ,
};

/** The location tabs, the sort button and the type chips. */
export const FilterBar: FC = () => {
    const filter = useFilterStore();
    const { t } = useTranslation();
    const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);
    const itemCount = useLibraryItemCount(filter);
    const isNarrow = useIsNarrowLayout();
    const isLibraryEmpty = useIsLibraryEmpty();

    return (
        <Box backgroundColor="background">
            <Row
                paddingRight={isNarrow ? 'none' : 'm'}
                borderBottomWidth={1}
                borderColor="outlineVariant"
            >
                <LocationTabs
                    selectedTab={filter.tab}
                    itemCount={itemCount}
                    onSelect={(tab) => updateFilter({ tab })}
                />
                {!isLibraryEmpty && (
                    <IconButton
                        icon={ArrowUpDown}
                        iconSize={18}
                        color={filter.order === 'newest' ? 'onSurfaceVariant' : 'accent'}
                        label={`${t('library.sort')}: ${t(`library.orders.${filter.order}`)}`}
                        onPress={() => setIsOrderSheetOpen(true)}
                    />
                )}
            </Row>
            {!isLibraryEmpty && (
                <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                    <Row paddingHorizontal="xl" paddingTop="m" paddingBottom="s" gap="s">
                        {TYPE_FILTERS.map((type) => (
                            <ChoiceChip
                                key={type}
                                label={t(`library.typeFilters.${type ?? 'all'}`)}
                                variant={type === filter.type ? 'selected' : 'plain'}
                                onPress={() => updateFilter({ type })}
                            />
                        ))}
                    </Row>
                </ScrollView>
            )}
            <OrderSheet
                isOpen={isOrderSheetOpen}
                title={t('library.sort')}
                options={ITEM_ORDERS.map((order) => ({
                    order,
                    label: t(`library.orders.${order}`),
                    icon: ORDER_ICONS[order],
                }))}
                selectedOrder={filter.order}
                onSelect={(order) => updateFilter({ order })}
                onClose={() => setIsOrderSheetOpen(false)}
            />
        </Box>
    );
};

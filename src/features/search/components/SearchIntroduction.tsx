import Clock from 'lucide-react-native/icons/clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { ChoiceChip } from '@/components/ChoiceChip';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { useRecentQueries } from '../hooks/useRecentQueries';
import type { SearchState } from '../hooks/useSearchState';

const MODE_ICONS = { keyword: Search, meaning: Lightbulb, ask: Sparkles };

interface SearchIntroductionProps {
    mode: keyof typeof MODE_ICONS;
    search: SearchState;
}

/** What a mode shows before it has a query: recent queries and what the mode is for. */
export const SearchIntroduction: FC<SearchIntroductionProps> = ({ mode, search }) => {
    const { t } = useTranslation();
    const { queries, clearQueries } = useRecentQueries(mode);
    return (
        <ScrollBody>
            {mode === 'ask' && search.text.trim() !== '' && (
                <ActionButton
                    label={t('search.ask.submit')}
                    onPress={() => search.submitQuery(search.text)}
                />
            )}
            {queries.length > 0 && (
                <Box>
                    <Row justifyContent="space-between">
                        <SectionLabel>{t('search.recent.title')}</SectionLabel>
                        <PressableBox
                            aria-label={t('search.recent.clearLabel')}
                            minWidth={MIN_TOUCH_SIZE}
                            minHeight={MIN_TOUCH_SIZE}
                            alignItems="flex-end"
                            justifyContent="center"
                            onPress={() => clearQueries()}
                        >
                            <Text variant="labelMedium" color="accent">
                                {t('search.recent.clear')}
                            </Text>
                        </PressableBox>
                    </Row>
                    <Row flexWrap="wrap" gap="s">
                        {queries.map((query) => (
                            <ChoiceChip
                                key={query}
                                icon={Clock}
                                label={query}
                                onPress={() => search.submitQuery(query)}
                            />
                        ))}
                    </Row>
                </Box>
            )}
            <StatusView
                icon={MODE_ICONS[mode]}
                title={t(`search.introductions.${mode}.title`)}
                message={t(`search.introductions.${mode}.message`)}
            />
        </ScrollBody>
    );
};

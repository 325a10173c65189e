import type { FC } from 'react';

import { FeaturedPanel } from '@/components/FeaturedPanel';
import { FirstSyncGate } from '@/components/FirstSyncGate';
import { PanelSkeleton } from '@/components/PanelSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScrollBody } from '@/components/ScrollBody';
import { StreakMonthCalendar } from '@/features/review/components/StreakMonthCalendar';

import { ActivityTiles } from './ActivityTiles';
import { MinutesChartPanel } from './MinutesChartPanel';
import { ReadingTimeSummary } from './ReadingTimeSummary';
import { RetentionPanel } from './RetentionPanel';
import { useActivityCounts } from '../hooks/useActivityCounts';
import { useReadingSummaries } from '../hooks/useReadingSummaries';
import type { Period } from '../periods';

const SKELETON = <PanelSkeleton heights={[144, 240, 104, 104]} />;

export const StatsPanels: FC<{ period: Period }> = ({ period }) => {
    const summariesQuery = useReadingSummaries();
    const countsQuery = useActivityCounts();
    return (
        <QueryView query={summariesQuery} skeleton={SKELETON}>
            {(summaries) => (
                <QueryView query={countsQuery} skeleton={SKELETON}>
                    {(counts) => (
                        <ScrollBody>
                            <FirstSyncGate>
                                <FeaturedPanel>
                                    <ReadingTimeSummary summary={summaries[period]} />
                                </FeaturedPanel>
                                <MinutesChartPanel summary={summaries[period]} />
                                <ActivityTiles counts={counts} period={period} />
                                <RetentionPanel counts={counts[period]} />
                                <StreakMonthCalendar />
                            </FirstSyncGate>
                        </ScrollBody>
                    )}
                </QueryView>
            )}
        </QueryView>
    );
};

import type { UseQueryResult } from '@tanstack/react-query';

import { useReviewQuery } from './useReviewQuery';
import { getReviewOverview, type ReviewOverview } from '../overview';

export function useReviewOverview(): UseQueryResult<ReviewOverview> {
    return useReviewQuery('overview', getReviewOverview);
}

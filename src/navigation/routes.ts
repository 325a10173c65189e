import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AuthParamList } from '@/features/auth/routes';
import { type BillingParamList, billingRoutes } from '@/features/billing/routes';
import { type ExportsParamList, exportsRoutes } from '@/features/exports/routes';
import { type HighlightsParamList, highlightsRoutes } from '@/features/highlights/routes';
import { type ImportsParamList, importsRoutes } from '@/features/imports/routes';
import { type LibraryParamList, libraryRoutes } from '@/features/library/routes';
import { type NewslettersParamList, newslettersRoutes } from '@/features/newsletters/routes';
import { type ReaderParamList, readerRoutes } from '@/features/reader/routes';
import { type ReviewParamList, reviewRoutes } from '@/features/review/routes';
import { type ScanParamList, scanRoutes } from '@/features/scan/routes';
import { type SearchParamList, searchRoutes } from '@/features/search/routes';
import { type SettingsParamList, settingsRoutes } from '@/features/settings/routes';
import { type StatsParamList, statsRoutes } from '@/features/stats/routes';
import { type TagsParamList, tagsRoutes } from '@/features/tags/routes';
import { type TokensParamList, tokensRoutes } from '@/features/tokens/routes';

import { type HomeTabParamList, HomeTabs } from './HomeTabs';

export type RootStackParamList = {
    Home: NavigatorScreenParams<HomeTabParamList> | undefined;
} & AuthParamList &
    BillingParamList &
    ExportsParamList &
    HighlightsParamList &
    ImportsParamList &
    LibraryParamList &
    NewslettersParamList &
    ReaderParamList &
    ReviewParamList &
    ScanParamList &
    SearchParamList &
    SettingsParamList &
    StatsParamList &
    TagsParamList &
    TokensParamList;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}

/** The first route is the initial one. */
export const signedInRoutes = {
    Home: { component: HomeTabs },
    ...billingRoutes,
    ...exportsRoutes,
    ...highlightsRoutes,
    ...importsRoutes,
    ...libraryRoutes,
    ...newslettersRoutes,
    ...readerRoutes,
    ...reviewRoutes,
    ...scanRoutes,
    ...searchRoutes,
    ...settingsRoutes,
    ...statsRoutes,
    ...tagsRoutes,
    ...tokensRoutes,
};

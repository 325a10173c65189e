import type { StackNavigationOptions } from '@react-navigation/stack';
import type { FC } from 'react';

export interface RouteDefinition {
    component: FC;
    options?: StackNavigationOptions;
}

/** The screens of one feature, by route name. */
export type RouteDefinitions<ParamList> = Record<keyof ParamList, RouteDefinition>;

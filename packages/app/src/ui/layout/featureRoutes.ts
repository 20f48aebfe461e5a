import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconDefinition } from '../content/Icon';

// Each feature adds its own routes to these interfaces in its routes.ts.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by declaration merging
    interface HomeTabParamList {}

    interface RootParamList {
      Home: NavigatorScreenParams<HomeTabParamList> | undefined;
    }
  }
}

export type RouteName = keyof ReactNavigation.RootParamList;

export type RouteParams = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

type ScreenComponents = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

/** Components that a feature shows outside its own screens. */
export interface FeatureSlots {
  /** Mounted once while a user is signed in, to react to events. It may navigate. */
  Listener?: ComponentType;
  /** Shown in the header of every tab. */
  HeaderButton?: ComponentType;
  /** Shown below the header of every tab. */
  HomeBanner?: ComponentType;
  /** Shown on the Sign-in screen. */
  SignInOption?: ComponentType;
}

/** What a feature contributes to the app. */
export interface FeatureRoutes extends FeatureSlots {
  tab?: { name: keyof ReactNavigation.HomeTabParamList; icon: IconDefinition; component: ComponentType };
  screens?: ScreenComponents;
  signedOutScreens?: ScreenComponents;
  /** The path pattern under `niyam://` that opens each screen, such as `strategies/:strategyId`. */
  links?: { [Name in RouteName]?: string };
}

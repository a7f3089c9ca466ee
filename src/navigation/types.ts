import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FavoriteType } from '../types/favorite';

export type TabRoutes = {
  Live: undefined;
  Search: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: undefined;
  Detail: { incidentId: string; isFromPush?: boolean };
  History: { type: FavoriteType; name: string };
  AlertOptions: undefined;
  Information: { topic: 'help' | 'privacy' | 'credits' };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

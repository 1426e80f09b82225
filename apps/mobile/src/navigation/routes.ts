import type { DocumentKind } from '@baker/domain';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Invoices: { kind?: DocumentKind; filter?: string } | undefined;
  Costing: { list?: 'recipes' | 'stock'; filter?: string } | undefined;
  More: undefined;
};

/** A form is given its record's id, new or not, so that saving twice makes one record. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Document: { id: string };
  DocumentForm: { id: string; kind: DocumentKind; clientId?: string };
  Preview: { id: string; entryId?: string };
  Owed: undefined;
  Payments: undefined;
  Clients: undefined;
  Client: { id: string };
  ClientForm: { id: string };
  RecipeForm: { id: string };
  StockForm: { id: string };
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Goes back to a record's screen when it is already open. The native stack cannot reorder its screens. */
export const ONCE = { pop: true };

export function useGo(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

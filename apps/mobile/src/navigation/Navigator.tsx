import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { dropOverlays } from '@/components/overlays';
import { SheetLayer } from '@/components/SheetLayer';
import { SettingsScreen } from '@/features/business';
import { ClientFormScreen, ClientScreen, ClientsScreen } from '@/features/clients';
import { CostingScreen, RecipeFormScreen, StockFormScreen } from '@/features/costing';
import { DocumentFormScreen, DocumentScreen, DocumentsScreen, PreviewScreen } from '@/features/documents';
import { HomeScreen } from '@/features/home';
import { MoreScreen } from '@/features/more';
import { OwedScreen, PaymentsScreen } from '@/features/payments';
import { NAVIGATION_THEMES, useScheme } from '@/theme';
import type { Routes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const LINKING: LinkingOptions<Routes> = {
  prefixes: ['homebaker://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Invoices: 'invoices', Costing: 'costing', More: 'more' } },
      Document: 'documents/:id',
      DocumentForm: 'documents/:id/edit',
      Preview: 'documents/:id/preview',
      Owed: 'owed',
      Payments: 'payments',
      Clients: 'clients',
      Client: 'clients/:id',
      ClientForm: 'clients/:id/edit',
      RecipeForm: 'recipes/:id',
      StockForm: 'stock/:id',
      Settings: 'settings',
    },
  },
};

const AT_HOME = { routes: [{ name: 'Tabs' }] };
const OWN_HEADERS = { headerShown: false };
const PAGE_TITLE = { formatter: () => 'Home Baker' };

/** One record has one screen in the stack: a double tap, or a link back to it, opens no second copy. */
function byRecord({ params }: { params: { id: string } }): string {
  return params.id;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Invoices" component={DocumentsScreen} />
      <Tab.Screen name="Costing" component={CostingScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

/** `followLink` opens the screen that the launch address names. Otherwise the app starts at Home. */
export function Navigator({ followLink }: { followLink: boolean }): ReactElement {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[useScheme()]}
      linking={LINKING}
      initialState={followLink ? undefined : AT_HOME}
      documentTitle={PAGE_TITLE}
      onStateChange={dropOverlays}
    >
      <SheetLayer>
        <Stack.Navigator screenOptions={OWN_HEADERS}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Document" component={DocumentScreen} getId={byRecord} />
          <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="Owed" component={OwedScreen} />
          <Stack.Screen name="Payments" component={PaymentsScreen} />
          <Stack.Screen name="Clients" component={ClientsScreen} />
          <Stack.Screen name="Client" component={ClientScreen} getId={byRecord} />
          <Stack.Screen name="ClientForm" component={ClientFormScreen} />
          <Stack.Screen name="RecipeForm" component={RecipeFormScreen} />
          <Stack.Screen name="StockForm" component={StockFormScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </SheetLayer>
    </NavigationContainer>
  );
}

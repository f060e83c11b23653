import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CoursesScreen } from '../screens/CoursesScreen';
import { EmailLogScreen } from '../screens/EmailLogScreen';
import { EmailScreen } from '../screens/EmailScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { LayoutEditorScreen } from '../screens/LayoutEditorScreen';
import { MailSetupScreen } from '../screens/MailSetupScreen';
import { RosterImportScreen } from '../screens/RosterImportScreen';
import { SeatingScreen } from '../screens/SeatingScreen';
import { SectionScreen } from '../screens/SectionScreen';
import { SessionLogScreen } from '../screens/SessionLogScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StudentHistoryScreen } from '../screens/StudentHistoryScreen';
import { TemplateEditorScreen } from '../screens/TemplateEditorScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** iOS's back swipe would compete with panning a room. */
const ROOM_SCREEN_OPTIONS = { gestureEnabled: false };

/** On the drawer's screens, the edge swipe opens the drawer. */
const DRAWER_SCREEN_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export const ScreenStack = (): ReactNode => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Courses" component={CoursesScreen} options={DRAWER_SCREEN_OPTIONS} />
    <Stack.Screen name="Section" component={SectionScreen} />
    <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} options={ROOM_SCREEN_OPTIONS} />
    <Stack.Screen name="Seating" component={SeatingScreen} options={ROOM_SCREEN_OPTIONS} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="Session" component={SessionScreen} options={ROOM_SCREEN_OPTIONS} />
    <Stack.Screen name="SessionLog" component={SessionLogScreen} />
    <Stack.Screen name="StudentHistory" component={StudentHistoryScreen} />
    <Stack.Screen name="Export" component={ExportScreen} options={DRAWER_SCREEN_OPTIONS} />
    <Stack.Screen name="Email" component={EmailScreen} options={DRAWER_SCREEN_OPTIONS} />
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
    <Stack.Screen name="EmailLog" component={EmailLogScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} options={DRAWER_SCREEN_OPTIONS} />
    <Stack.Screen name="MailSetup" component={MailSetupScreen} />
  </Stack.Navigator>
);

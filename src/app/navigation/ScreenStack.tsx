import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CoursesScreen } from '../screens/CoursesScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { LayoutEditorScreen } from '../screens/LayoutEditorScreen';
import { RosterImportScreen } from '../screens/RosterImportScreen';
import { SeatingScreen } from '../screens/SeatingScreen';
import { SectionScreen } from '../screens/SectionScreen';
import { SessionLogScreen } from '../screens/SessionLogScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { StudentHistoryScreen } from '../screens/StudentHistoryScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** iOS's back swipe would compete with panning a room. */
const ROOM_SCREEN_OPTIONS = { gestureEnabled: false };

export const ScreenStack = (): ReactNode => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Courses" component={CoursesScreen} />
    <Stack.Screen name="Section" component={SectionScreen} />
    <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} options={ROOM_SCREEN_OPTIONS} />
    <Stack.Screen name="Seating" component={SeatingScreen} options={ROOM_SCREEN_OPTIONS} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="Session" component={SessionScreen} options={ROOM_SCREEN_OPTIONS} />
    <Stack.Screen name="SessionLog" component={SessionLogScreen} />
    <Stack.Screen name="StudentHistory" component={StudentHistoryScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Navigator>
);

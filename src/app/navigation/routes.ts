import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type Route,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EmailTemplateId, SectionId, SessionId, StudentId } from '../../entities/ids';

export type RouteParams = {
  Courses: { notice?: string } | undefined;
  Section: { sectionId: SectionId };
  LayoutEditor: { sectionId: SectionId };
  Seating: { sectionId: SectionId };
  RosterImport: { sectionId: SectionId };
  Session: { sessionId: SessionId };
  SessionLog: { sessionId: SessionId };
  StudentHistory: { studentId: StudentId };
  /** Without `sectionId`, these two are top-level screens opened from the drawer. */
  Export: { sectionId: SectionId } | undefined;
  Email: { sectionId?: SectionId; templateId?: EmailTemplateId } | undefined;
  TemplateEditor: { sectionId: SectionId; templateId?: EmailTemplateId };
  EmailLog: { sectionId: SectionId };
  Settings: undefined;
  MailSetup: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export const useStackNavigation = (): NativeStackNavigationProp<RouteParams> => useNavigation();

/** True for the header's Back button, Android's back button and iOS's back swipe. */
export const isBackAction = (action: NavigationAction): boolean => action.type === 'GO_BACK' || action.type === 'POP';

/** `drawerRoute` has no nested state until the first navigation, when the stack shows Courses. */
export const getFocusedScreenName = (drawerRoute: Route<string> | undefined): string =>
  (drawerRoute && getFocusedRouteNameFromRoute(drawerRoute)) ?? 'Courses';

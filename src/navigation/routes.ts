import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ToolId } from '@core/calculators';

export type TabParamList = {
  Home: undefined;
  Catalog: undefined;
  Build: undefined;
  Optimize: undefined;
  Tools: undefined;
};

interface ProjectParams {
  projectId: string;
}

interface SheetParams extends ProjectParams {
  boardKey: string;
  sheetIndex: number;
}

export type RootParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  PlanEditor: ProjectParams;
  BuildEditor: ProjectParams;
  CutList: ProjectParams;
  PartDetail: ProjectParams & { partId: string };
  OptimizeProject: ProjectParams;
  SheetLayout: ProjectParams;
  SheetZoom: SheetParams;
  CutSteps: ProjectParams;
  Paywall: undefined;
  Tool: { toolId: ToolId; source?: ProjectParams & { partId: string } };
  Quote: ProjectParams;
  Share: ProjectParams;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;

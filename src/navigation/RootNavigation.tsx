import {
  createStaticNavigation,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useAppStage, type AppStage } from '../hooks/appStage';
import { useNavigationTheme } from '../themes/useNavigationTheme';
import { MainTabs } from './MainTabs';
import { MemberLayout } from './MemberLayout';
import {
  accountRoutes,
  onboardingRoutes,
  passwordRoutes,
  profileRoutes,
  publicRoutes,
  signedOutRoutes,
} from './routes/account';
import { activityRoutes } from './routes/activity';
import { adminRoutes } from './routes/admin';
import { challengeRoutes } from './routes/challenges';
import { useChallengeLink } from './useChallengeLink';

function createStageCondition(...stages: AppStage[]): () => boolean {
  return function useIsInStage() {
    return stages.includes(useAppStage());
  };
}

function StageLayout({ children }: { children: ReactNode }): ReactNode {
  const stage = useAppStage();
  return stage === 'member' ? (
    <MemberLayout>{children}</MemberLayout>
  ) : (
    children
  );
}

// A stage starts at its first screen, so the shared groups come last.
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }): ReactElement => <StageLayout>{children}</StageLayout>,
  groups: {
    SignedOut: {
      if: createStageCondition('signedOut'),
      screens: signedOutRoutes,
    },
    Password: { if: createStageCondition('password'), screens: passwordRoutes },
    Onboarding: {
      if: createStageCondition('onboarding'),
      screens: onboardingRoutes,
    },
    Member: {
      if: createStageCondition('member'),
      screens: {
        Tabs: MainTabs,
        ...challengeRoutes,
        ...activityRoutes,
        ...adminRoutes,
        ...profileRoutes,
      },
    },
    Account: {
      if: createStageCondition('onboarding', 'member'),
      screens: accountRoutes,
    },
    Public: { screens: publicRoutes },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation(): ReactElement {
  const stage = useAppStage();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  useChallengeLink(navigationRef);
  // The key discards the history of the previous stage.
  return <Navigation key={stage} ref={navigationRef} theme={theme} />;
}

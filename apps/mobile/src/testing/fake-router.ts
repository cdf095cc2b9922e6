import { useEffect, type EffectCallback } from "react";

/** Replaces the router of expo-router in tests: `expect(fakeRouter.push).toHaveBeenCalledWith(...)`. */
export const fakeRouter = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  back: jest.fn(),
  dismissTo: jest.fn(),
  canDismiss: jest.fn(() => false),
  canGoBack: jest.fn(() => true),
};

export const fakeRouterModule = {
  useRouter: () => fakeRouter,
  usePathname: jest.fn(() => "/"),
  useIsFocused: () => true,
  useScrollToTop: jest.fn(),
  useFocusEffect: (effect: EffectCallback) => useEffect(effect, [effect]),
};

import { notifyManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, configure, render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";

import { getMe, type UserResponse } from "~/api/generated";
import { getMeOptions } from "~/api/generated/@tanstack/react-query.gen";
import { queryClient } from "~/api/query-client";
import type { DeviceServices } from "~/device/device-services";
import { DeviceServicesContext } from "~/device/DeviceServicesContext";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { endSession, startSession } from "~/stores/session-store";
import { createUser } from "./factories";
import { fakeApi } from "./fake-api";

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  endSession();
  onlineManager.setOnline(true);
});
afterEach(() => queryClient.clear());

interface RenderOptions {
  /** The signed-in user, who is already cached. Null renders signed out. */
  user?: UserResponse | null;
  services?: Partial<DeviceServices>;
  isOnline?: boolean;
}

export function renderWithProviders(
  element: ReactElement,
  { user = createUser(), services: serviceOverrides, isOnline = true }: RenderOptions = {},
) {
  const services = createFakeDeviceServices(serviceOverrides);
  onlineManager.setOnline(isOnline);
  if (user) {
    startSession({ token: "session-token", userId: user.id });
    queryClient.setQueryData(getMeOptions().queryKey, user);
    fakeApi.setResponse(getMe, user);
  }

  function Providers({ children }: { children: ReactNode }) {
    return (
      <DeviceServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </DeviceServicesContext>
    );
  }

  return { services, ...render(element, { wrapper: Providers }) };
}

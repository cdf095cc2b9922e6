import type { ComponentType } from "react";
import { TextInput } from "react-native";

import { createApp } from "~/createApp";
import { previewApi } from "./preview-api";
import { browserServices } from "./services/browser-services";
import { SystemDialogHost } from "./system/SystemDialogHost";

export function createPhonePreview(): ComponentType {
  // BottomSheetTextInput calls currentlyFocusedInput on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  window.daycatchPreview = previewApi;
  const App = createApp(browserServices);

  return function PhonePreview() {
    return (
      <>
        <App />
        <SystemDialogHost />
      </>
    );
  };
}

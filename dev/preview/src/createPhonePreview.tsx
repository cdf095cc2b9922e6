import type { ComponentType } from "react";
import { TextInput } from "react-native";

import { createApp } from "~/createApp";
import { previewApi } from "./preview-api";
import { browserServices } from "./services/browser-services";
import { SystemDialogHost } from "./system/SystemDialogHost";

export function createPhonePreview(): ComponentType {
  // Sheets call currentlyFocusedInput, which react-native-web has under its previous name.
  const inputState = TextInput.State as { currentlyFocusedField: () => unknown };
  Object.assign(inputState, { currentlyFocusedInput: () => inputState.currentlyFocusedField() });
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

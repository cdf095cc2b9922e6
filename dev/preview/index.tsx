import "@expo/metro-runtime";
import "./src/preview.css";

import { registerRootComponent } from "expo";

import { createPhonePreview } from "./src/createPhonePreview";
import { DesktopPreview } from "./src/desktop/DesktopPreview";

const MIN_DESKTOP_WIDTH_PX = 700;

// The desktop page loads this bundle again in a phone-sized iframe.
const isDesktop = window.innerWidth >= MIN_DESKTOP_WIDTH_PX;
registerRootComponent(isDesktop ? DesktopPreview : createPhonePreview());

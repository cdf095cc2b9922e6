export { expect } from "@playwright/test";

export { api } from "./api";
export * from "./app";
export * from "./captures";
export * from "./chromium";
export * from "./consent";
export * from "./controls";
export * from "./dates";
export type * from "./fake-types";
export * from "./fakes";
export * from "./fixtures";
export * from "./parents";
export * from "./screenshots";
export { getStackUrl } from "./stack";

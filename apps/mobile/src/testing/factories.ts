import type { User } from "~/api/generated";
export function createUser(overrides: Partial<User> = {}): User {
  return { id: "user-1", displayName: "Dana Whitlock", onboardingDone: true, ...overrides };
}

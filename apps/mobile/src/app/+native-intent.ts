// The iOS share extension opens daycatch://dataUrl=..., and Apple Calendar shows the
// daycatch://event/... marker of each event that Daycatch wrote. Neither URL is a route.
const NON_ROUTE_PATTERN = /^daycatch:\/\/(dataUrl=|event\/)/i;

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!NON_ROUTE_PATTERN.test(path)) return path;
  // Null keeps a running app on its current screen.
  return initial ? "/" : null;
}

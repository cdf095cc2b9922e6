import { SegmentedControl } from "~/components/ui/SegmentedControl";

const SCOPE_OPTIONS = [
  { value: "occurrence", label: "Just this one" },
  { value: "series", label: "Whole series" },
] as const;

export type ChangeScope = (typeof SCOPE_OPTIONS)[number]["value"];

interface ScopeControlProps {
  value: ChangeScope;
  onChange: (scope: ChangeScope) => void;
}

export function ScopeControl(props: ScopeControlProps) {
  return <SegmentedControl label="Applies to" options={SCOPE_OPTIONS} {...props} />;
}

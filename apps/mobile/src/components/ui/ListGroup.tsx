import { clsx } from "clsx";
import { Children, Fragment, isValidElement } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View
      className={clsx("overflow-hidden rounded-card border border-subtle bg-panel", className)}
      {...viewProps}
    />
  );
}

export function ListDivider() {
  return <View className="ml-4 h-px bg-subtle" />;
}

/** A card that draws a divider between its direct children. */
export function ListGroup({ children, ...viewProps }: ViewProps) {
  return (
    <Card {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <ListDivider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCellProps extends Pick<ViewProps, "className" | "children"> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of the card, for a virtualized list, which has no element around its rows. */
export function ListCell({ isFirst, isLast, className, children }: ListCellProps) {
  return (
    <View
      className={clsx(
        "overflow-hidden border-x border-subtle bg-panel",
        isFirst && "rounded-t-card border-t",
        isLast && "rounded-b-card border-b",
        className,
      )}
    >
      {!isFirst && <ListDivider />}
      {children}
    </View>
  );
}

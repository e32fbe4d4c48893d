import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of a few rows with dividers between them. Long lists use GroupedList. */
export function RowGroup({ children }: { children: ReactNode }) {
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<Card>
			{rows.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider isInset />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}

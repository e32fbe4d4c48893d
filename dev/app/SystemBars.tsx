import type { CSSProperties } from "react";
import { fontFamilies } from "@/theme/typography";
import type { Phone } from "../launchOptions";

/** Draws the clock and the home indicator, so that content that runs under them is noticed. */
export function SystemBars({ phone: { topInset, bottomInset } }: { phone: Phone }) {
	const hasHomeIndicator = bottomInset > 0;
	return (
		<div aria-hidden style={styles.overlay}>
			<div style={{ ...(hasHomeIndicator && styles.cornerClock), lineHeight: `${topInset}px` }}>
				9:41
			</div>
			{hasHomeIndicator && <div style={styles.homeIndicator} />}
		</div>
	);
}

const styles = {
	overlay: {
		position: "fixed",
		inset: 0,
		pointerEvents: "none",
		// White becomes dark over a light screen.
		mixBlendMode: "difference",
		color: "white",
		font: `12px ${fontFamilies.semibold}, sans-serif`,
		textAlign: "center",
	},
	cornerClock: { width: 120, paddingTop: 3, fontSize: 16 },
	homeIndicator: {
		position: "absolute",
		inset: "auto 0 8px",
		width: 134,
		height: 5,
		margin: "auto",
		borderRadius: 3,
		background: "white",
	},
} satisfies Record<string, CSSProperties>;

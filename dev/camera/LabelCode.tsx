import type { Rect } from "@/services/frameSource";

const MODULE_COUNT = 21;
const FINDER_ORIGINS = ["0 0", "14 0", "0 14"];
/** Alternating widths of dark and light modules. */
const MODULE_RUNS = "2 1 1 2 3 1 1 1 2 3 1 1 1 2 2 1 3 2 1";
/** One line that winds through every row, so that the dashes differ between rows. */
const MATRIX_PATH = `M0 .5${`h${MODULE_COUNT}v1h${-MODULE_COUNT}v1`.repeat(MODULE_COUNT / 2 + 1)}`;

/** Looks like a barcode or a QR code, and encodes nothing. */
export function LabelCode({ kind, ...bounds }: Rect & { kind: "linear" | "matrix" }) {
	if (kind === "linear") {
		return (
			<svg aria-hidden="true" {...bounds} viewBox="0 0 190 1" preserveAspectRatio="none">
				<path d="M0 .5h190" stroke="#17171A" strokeDasharray={MODULE_RUNS} />
			</svg>
		);
	}
	return (
		<svg aria-hidden="true" {...bounds} viewBox={`0 0 ${MODULE_COUNT} ${MODULE_COUNT}`}>
			<path d={MATRIX_PATH} fill="none" stroke="#17171A" strokeDasharray={MODULE_RUNS} />
			{FINDER_ORIGINS.map((origin) => (
				<g key={origin} transform={`translate(${origin})`}>
					<rect x="-1" y="-1" width="9" height="9" fill="#E9E8E0" />
					<path d="M0 0h7v7H0zM1 1h5v5H1zM2 2h3v3H2z" fillRule="evenodd" />
				</g>
			))}
		</svg>
	);
}

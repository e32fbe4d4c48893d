import { fontFamilies } from "@/theme/typography";
import type { LabelCondition, PrintedLabel } from "../scenarios/types";
import { LabelCode } from "./LabelCode";

export const LABEL_WIDTH = 300;
export const LABEL_HEIGHT = 176;
const PADDING = 16;
const CONTENT_WIDTH = LABEL_WIDTH - 2 * PADDING;
const CONTENT_HEIGHT = LABEL_HEIGHT - 2 * PADDING;
const MAX_LINE_HEIGHT = 28;
const BARCODE_HEIGHT = 34;
const MATRIX_CODE_SIZE = 68;
const MATRIX_FORMATS = ["qr-code", "data-matrix"];

const CONDITION_TRANSFORMS: Partial<Record<LabelCondition, string>> = {
	angled: "rotate(9) skewX(-9) scale(0.9 0.84)",
	upsideDown: "rotate(180)",
};

/** A paper label, centered on the origin. */
export function EcuLabel({ label: { lines, codeFormat, condition } }: { label: PrintedLabel }) {
	const hasMatrixCode = codeFormat !== null && MATRIX_FORMATS.includes(codeFormat);
	const hasBarcode = codeFormat !== null && !hasMatrixCode;
	const textHeight = hasBarcode ? CONTENT_HEIGHT - BARCODE_HEIGHT - 4 : CONTENT_HEIGHT;
	const lineHeight = Math.min(MAX_LINE_HEIGHT, textHeight / lines.length);
	const textTop = (textHeight - lineHeight * lines.length) / 2;

	return (
		<g transform={CONDITION_TRANSFORMS[condition]}>
			<g transform={`translate(${-LABEL_WIDTH / 2} ${-LABEL_HEIGHT / 2})`}>
				<rect width={LABEL_WIDTH} height={LABEL_HEIGHT} rx="7" fill="#E9E8E0" />
				<g transform={`translate(${PADDING} ${PADDING})`} fill="#17171A">
					{lines.map((line, index) => (
						<text
							key={line}
							y={textTop + (index + 0.74) * lineHeight}
							fontFamily={fontFamilies.monoMedium}
							fontSize={lineHeight * 0.76}
						>
							{line}
						</text>
					))}
					{hasBarcode && (
						<LabelCode
							kind="linear"
							x={0}
							y={CONTENT_HEIGHT - BARCODE_HEIGHT}
							width={CONTENT_WIDTH}
							height={BARCODE_HEIGHT}
						/>
					)}
					{hasMatrixCode && (
						<LabelCode
							kind="matrix"
							x={CONTENT_WIDTH - MATRIX_CODE_SIZE}
							y={CONTENT_HEIGHT - MATRIX_CODE_SIZE}
							width={MATRIX_CODE_SIZE}
							height={MATRIX_CODE_SIZE}
						/>
					)}
				</g>
				<ConditionOverlay condition={condition} />
			</g>
		</g>
	);
}

function ConditionOverlay({ condition }: { condition: LabelCondition }) {
	switch (condition) {
		case "dirty":
			return (
				<g fill="#4A3B24" opacity="0.42" style={{ filter: "blur(5px)" }}>
					<ellipse cx="150" cy="72" rx="20" ry="14" />
					<ellipse cx="246" cy="40" rx="38" ry="22" />
					<ellipse cx="52" cy="146" rx="42" ry="18" />
					<circle cx="206" cy="128" r="12" />
				</g>
			);
		case "worn":
			return (
				<path
					d="M24 30 180 96M96 18l84 132M30 118l240-62M120 52l60 40M14 78l110 70"
					stroke="#E9E8E0"
					strokeWidth="3"
					opacity="0.85"
				/>
			);
		case "glare":
			return <ellipse cx="170" cy="70" rx="130" ry="76" fill="url(#light)" />;
		default:
			return null;
	}
}

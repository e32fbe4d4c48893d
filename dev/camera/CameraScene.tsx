import type { Lens } from "@/domain/scan/camera";
import type { CameraPreviewProps } from "@/services/frameSource";
import type { PrintedLabel } from "../scenarios/types";
import { EcuHousing } from "./EcuHousing";
import { EcuLabel, LABEL_HEIGHT, LABEL_WIDTH } from "./EcuLabel";

/** Less than the real magnifications, so that the label stays recognizable. */
const LENS_SCALES: Record<Lens, number> = { ultraWide: 0.55, wide: 1, tele: 1.5 };
/** The share of the guide box that a label fills through the wide lens. */
const LABEL_FILL_RATIO = 0.84;
const LOW_LIGHT_BRIGHTNESS = 0.26;
/** One EV doubles the light, and CSS `brightness` multiplies gamma-encoded values. */
const DISPLAY_GAMMA = 2.2;

type CameraSceneProps = CameraPreviewProps & { labels: PrintedLabel[] };

/** Draws an ECU on a workbench, with its labels centered in the guide box. */
export function CameraScene({ labels, guideBox, lens, isTorchOn, exposureEv }: CameraSceneProps) {
	const isDark = !isTorchOn && labels.some((label) => label.condition === "lowLight");
	const brightness = (isDark ? LOW_LIGHT_BRIGHTNESS : 1) * 2 ** (exposureEv / DISPLAY_GAMMA);
	const fitScale = Math.min(guideBox.width / LABEL_WIDTH, guideBox.height / LABEL_HEIGHT);
	const scale = fitScale * LABEL_FILL_RATIO * LENS_SCALES[lens];
	const center = `${guideBox.x + guideBox.width / 2} ${guideBox.y + guideBox.height / 2}`;

	return (
		<svg
			aria-hidden="true"
			width="100%"
			height="100%"
			style={{ filter: `brightness(${brightness})`, background: "#26272A", userSelect: "none" }}
		>
			<radialGradient id="light">
				<stop stopColor="#FFFCF2" />
				<stop offset="1" stopColor="#FFFCF2" stopOpacity="0" />
			</radialGradient>
			<g transform={`translate(${center})`}>
				<circle r="520" fill="url(#light)" opacity="0.36" />
				<g transform={`scale(${scale}) rotate(-3)`}>
					<EcuHousing />
					{labels.map((label, index) => (
						<g key={label.lines.join()} transform={getStackTransform(index, labels.length)}>
							<EcuLabel label={label} />
						</g>
					))}
				</g>
				{isTorchOn && <circle r="330" fill="url(#light)" style={{ mixBlendMode: "soft-light" }} />}
			</g>
		</svg>
	);
}

/** Fits `labelCount` labels, one above the other, into the height of one. */
function getStackTransform(index: number, labelCount: number): string {
	const offset = index - (labelCount - 1) / 2;
	return `scale(${1 / labelCount}) translate(${offset * 200} ${offset * (LABEL_HEIGHT + 12)})`;
}

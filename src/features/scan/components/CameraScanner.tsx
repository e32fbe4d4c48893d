import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { LensCapabilities, Rect, Size } from "@/services/frameSource";
import { useServices } from "@/services/ServicesContext";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { useLayoutClass } from "@/theme/useLayoutClass";
import { useCameraControls } from "../hooks/useCameraControls";
import { useCameraStart } from "../hooks/useCameraStart";
import { useIsCameraActive } from "../hooks/useIsCameraActive";
import { useScanner } from "../hooks/useScanner";
import { CameraToolbar } from "./CameraToolbar";
import { GuideBox } from "./GuideBox";
import { GuideScrim } from "./GuideScrim";
import { LiveStrip } from "./LiveStrip";
import { ModePicker } from "./ModePicker";
import { ScanHintBanner } from "./ScanHintBanner";

type CameraScannerProps = {
	/** Empty while the list is loading. */
	lenses: LensCapabilities[];
	onFailure: () => void;
};

/** The camera preview and everything drawn over it. */
export function CameraScanner({ lenses, onFailure }: CameraScannerProps) {
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const { isNarrow } = useLayoutClass();
	const { Preview } = useServices().frameSource;
	const [previewSize, setPreviewSize] = useState<Size | null>(null);
	const [guideBox, setGuideBox] = useState<Rect | null>(null);
	const isActive = useIsCameraActive();
	const controls = useCameraControls(lenses, isActive);
	const { isStarting, reportStarted } = useCameraStart(isActive, onFailure);
	const { handleFrame, openScanOutcome } = useScanner(controls, isActive);
	const padding = {
		paddingTop: insets.top + spacing.sm,
		paddingHorizontal: isNarrow ? spacing.lg : 28,
	};

	return (
		<View
			testID="camera-area"
			style={[styles.cameraArea, padding]}
			onLayout={(event) => setPreviewSize(event.nativeEvent.layout)}
		>
			{isActive && <StatusBar style="light" />}
			{controls.activeLens && previewSize && guideBox && (
				<View style={StyleSheet.absoluteFill}>
					<Preview
						isActive={isActive}
						mode={controls.mode}
						lens={controls.activeLens.lens}
						isTorchOn={controls.isTorchOn}
						exposureEv={controls.exposureEv}
						previewSize={previewSize}
						guideBox={guideBox}
						onFrame={handleFrame}
						onStarted={reportStarted}
						onFailure={onFailure}
					/>
					<GuideScrim previewSize={previewSize} guideBox={guideBox} />
				</View>
			)}
			<ModePicker mode={controls.mode} onChange={controls.setMode} />
			<ScanHintBanner controls={controls} />
			<GuideBox onMeasure={setGuideBox} />
			<LiveStrip mode={controls.mode} isCameraStarting={isStarting} onReopen={openScanOutcome} />
			<View style={styles.spacer} />
			<CameraToolbar lenses={lenses} controls={controls} />
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	cameraArea: {
		flex: 1,
		overflow: "hidden",
		paddingBottom: spacing.xl,
		borderBottomLeftRadius: radii.cameraPreview,
		borderBottomRightRadius: radii.cameraPreview,
		backgroundColor: colors.cameraBackground,
	},
	spacer: { flex: 2, minHeight: spacing.sm, pointerEvents: "none" },
}));

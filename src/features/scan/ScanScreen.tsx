import { useServices } from "@/services/ServicesContext";
import { CameraFallback } from "./components/CameraFallback";
import { CameraScanner } from "./components/CameraScanner";
import { useCameraAvailability } from "./hooks/useCameraAvailability";
import { useCameraPermission } from "./hooks/useCameraPermission";

export function ScanScreen() {
	const { openSystemSettings } = useServices();
	const { permission, requestPermission } = useCameraPermission();
	switch (permission) {
		case "granted":
			return <PermittedCamera />;
		case "undetermined":
		case "denied":
			return <CameraFallback reason={permission} onAction={requestPermission} />;
		case "blocked":
		case "restricted":
			return <CameraFallback reason={permission} onAction={openSystemSettings} />;
	}
}

function PermittedCamera() {
	const { lenses, hasFailed, reportFailure, retryCamera } = useCameraAvailability();
	if (hasFailed) return <CameraFallback reason="failed" onAction={retryCamera} />;
	return <CameraScanner lenses={lenses} onFailure={reportFailure} />;
}

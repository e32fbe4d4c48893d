import { useEffect, useState } from "react";
import type { DeviceLog } from "../fakes/fakeServices";

/** Shows the effects that a browser cannot produce. The app posts them from its iframe. */
export function DeviceLogPanel() {
	const [deviceLog, setDeviceLog] = useState<DeviceLog | null>(null);

	useEffect(() => {
		function handleMessage({ origin, data }: MessageEvent<{ deviceLog?: DeviceLog } | null>) {
			if (origin === location.origin && data?.deviceLog) setDeviceLog(data.deviceLog);
		}
		window.addEventListener("message", handleMessage);
		return () => window.removeEventListener("message", handleMessage);
	}, []);

	if (deviceLog === null) return null;
	return (
		<section>
			<h2>Device log</h2>
			<dl>
				<dt>Haptics</dt>
				<dd>{deviceLog.hapticCount}</dd>
				<dt>Settings opened</dt>
				<dd>{deviceLog.systemSettingsOpenCount}</dd>
				<dt>Clipboard</dt>
				<dd>{deviceLog.clipboardText ?? "–"}</dd>
				<dt>Shared text</dt>
				<dd>{deviceLog.sharedTexts.at(-1) ?? "–"}</dd>
			</dl>
		</section>
	);
}

import type { Services } from "@/services/services";

/** What the app has asked the device to do. */
export type DeviceLog = {
	hapticCount: number;
	clipboardText: string | null;
	sharedTexts: string[];
	systemSettingsOpenCount: number;
	systemAppearance: Parameters<Services["setSystemAppearance"]>[0];
	isSplashScreenVisible: boolean;
};

type FakeServicesOptions = Pick<
	Services,
	"frameSource" | "storage" | "readCatalogAsset" | "readSearchIndexAsset"
> & {
	languageTags: string[];
	onDeviceLogChange?: (deviceLog: DeviceLog) => void;
};

/** Completes the given services with fakes that only update `deviceLog`. */
export function createFakeServices({
	languageTags,
	onDeviceLogChange,
	...givenServices
}: FakeServicesOptions): { services: Services; deviceLog: DeviceLog } {
	const deviceLog: DeviceLog = {
		hapticCount: 0,
		clipboardText: null,
		sharedTexts: [],
		systemSettingsOpenCount: 0,
		systemAppearance: "system",
		isSplashScreenVisible: true,
	};

	function updateLog(changes: Partial<DeviceLog>): void {
		Object.assign(deviceLog, changes);
		onDeviceLogChange?.(deviceLog);
	}

	const services: Services = {
		...givenServices,
		triggerHaptic: () => updateLog({ hapticCount: deviceLog.hapticCount + 1 }),
		copyText: async (text) => updateLog({ clipboardText: text }),
		shareText: async (text) => updateLog({ sharedTexts: [...deviceLog.sharedTexts, text] }),
		openSystemSettings: async () =>
			updateLog({ systemSettingsOpenCount: deviceLog.systemSettingsOpenCount + 1 }),
		setSystemAppearance: (systemAppearance) => updateLog({ systemAppearance }),
		hideSplashScreen: () => updateLog({ isSplashScreenVisible: false }),
		getLanguageTags: () => languageTags,
		getCurrentTime: () => new Date(),
		createId: () => crypto.randomUUID(),
	};
	return { services, deviceLog };
}

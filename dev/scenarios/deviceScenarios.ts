import { MAX_RECORD_COUNT } from "@/domain/history/retention";
import { createFakeStorage, type FakeStorage } from "../fakes/fakeStorage";
import { generateRecords } from "../fakes/records";
import { type StorageSeed, seedStorage } from "../fakes/seedStorage";
import { createSampleHistory } from "./sampleHistory";
import type { DeviceScenario, ScenarioGroup } from "./types";

function createSampleStorage(seed?: StorageSeed): FakeStorage {
	const storage = createFakeStorage();
	seedStorage(storage, { records: createSampleHistory(new Date()), ...seed });
	return storage;
}

export const DEFAULT_DEVICE: DeviceScenario = {
	id: "default",
	title: "Granted",
	description: "A working phone with three lenses. History and settings persist across restarts.",
};

const permissionScenarios: DeviceScenario[] = [
	DEFAULT_DEVICE,
	{
		id: "permission-undetermined",
		title: "Not asked yet",
		description: "The first launch. The system dialog grants access.",
		cameraOptions: { permission: "undetermined" },
	},
	{
		id: "permission-denied",
		title: "Denied once",
		description: "Android's first denial. The next request is denied permanently.",
		cameraOptions: { permission: "denied", permissionAnswer: "blocked" },
	},
	{
		id: "permission-blocked",
		title: "Denied permanently",
		description: "Only the system settings can grant access.",
		cameraOptions: { permission: "blocked" },
	},
	{
		id: "permission-restricted",
		title: "Restricted",
		description: "Parental controls or device management forbid the camera.",
		cameraOptions: { permission: "restricted" },
	},
];

const cameraScenarios: DeviceScenario[] = [
	{
		id: "camera-starting",
		title: "Never starts",
		description: "The camera stays in its starting state, until the app's timeout.",
		cameraOptions: { startBehavior: "neverStarts" },
	},
	{
		id: "camera-failed",
		title: "Fails once",
		description: "The camera fails to open. A retry succeeds.",
		cameraOptions: { startBehavior: "fails", restartBehavior: "starts" },
	},
	{
		id: "camera-absent",
		title: "Absent",
		description: "The phone has no back camera.",
		cameraOptions: { lenses: [] },
	},
	{
		id: "single-lens",
		title: "Single lens",
		description: "One lens, without a torch or exposure control.",
		cameraOptions: {
			lenses: [{ lens: "wide", zoomFactor: 1, hasTorch: false, supportsExposure: false }],
		},
	},
];

const historyScenarios: DeviceScenario[] = [
	{
		id: "sample-history",
		title: "Sample",
		description: "Every match kind, and a unit that is no longer in the database. Held in memory.",
		createStorage: createSampleStorage,
	},
	{
		id: "full-history",
		title: "5,000 records",
		description: "The history is at its limit. Held in memory.",
		createStorage: () =>
			createSampleStorage({ records: generateRecords(MAX_RECORD_COUNT, new Date()) }),
	},
	{
		id: "history-off",
		title: "Turned off",
		description: "The history is empty and turned off. Held in memory.",
		createStorage: () => createSampleStorage({ records: [], settings: { keepHistory: false } }),
	},
];

const failureScenarios: DeviceScenario[] = [
	{
		id: "catalog-failure",
		title: "Catalog read",
		description: "The first read of the catalog fails. A retry succeeds.",
		catalogFailureCount: 1,
	},
	{
		id: "search-index-failure",
		title: "Search index read",
		description: "Open Vehicle in the Library. The first read of the index fails.",
		searchIndexFailureCount: 1,
	},
	{
		id: "corrupt-storage",
		title: "Corrupt storage",
		description: "Stored data is invalid JSON: empty history, default settings. Held in memory.",
		createStorage: () => {
			const storage = createSampleStorage({ settings: { defaultMode: "code" } });
			storage.corruptValues();
			return storage;
		},
	},
	{
		id: "write-failure",
		title: "Storage write",
		description: "Every write fails. Scan a label, delete a scan or change a setting.",
		createStorage: () => Object.assign(createSampleStorage(), { failsOnWrite: true }),
	},
	{
		id: "error-boundary",
		title: "Unexpected error",
		description: "The camera preview throws once, and the error boundary catches it.",
		cameraOptions: { startBehavior: "throws", restartBehavior: "starts" },
	},
];

export const DEVICE_GROUPS: ScenarioGroup<DeviceScenario>[] = [
	{ title: "Permission", scenarios: permissionScenarios },
	{ title: "Camera", scenarios: cameraScenarios },
	{ title: "History", scenarios: historyScenarios },
	{ title: "Failures", scenarios: failureScenarios },
];

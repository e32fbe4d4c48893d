import { createFakeCamera, type FakeCameraOptions } from "@dev/fakes/fakeCamera";
import { createFakeServices } from "@dev/fakes/fakeServices";
import { createFakeStorage, type FakeStorage } from "@dev/fakes/fakeStorage";
import { createFrame } from "@dev/fakes/frames";
import { type StorageSeed, seedStorage } from "@dev/fakes/seedStorage";
import { act, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus, Dimensions, type ScaledSize } from "react-native";
import { App } from "@/App";
import { parseCatalog } from "@/domain/catalog/parseCatalog";
import type { DetectedCode, ScanFrame } from "@/domain/scan/types";
import { serializeSearchIndex } from "@/domain/search/serializeSearchIndex";
import type { Services } from "@/services/services";
import { readFixtureCatalogAsset } from "./catalogs";

const PHONE_WINDOW: ScaledSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** Local time, so that the day is the same in every time zone. */
const DEFAULT_CURRENT_TIME = new Date(2027, 0, 15, 14, 30);
/** Enough for any outcome. The camera drops the frames that follow the outcome. */
const DEFAULT_FRAME_COUNT = 30;

export type RenderAppOptions = FakeCameraOptions &
	StorageSeed & {
		/** The asset's text, or the function that reads it. Defaults to the fixture catalog. */
		catalogAsset?: string | Services["readCatalogAsset"];
		/** Defaults to the index of `catalogAsset`. */
		readSearchIndexAsset?: Services["readSearchIndexAsset"];
		storage?: FakeStorage;
		languageTags?: string[];
		currentTime?: Date;
		window?: Partial<ScaledSize>;
	};

type LabelOptions = { codes?: DetectedCode[]; lowLight?: boolean; frameCount?: number };

/**
 * Renders the real App on fake services and Jest's fake timers, and resolves once it has started.
 * Query it through `screen`. Only `advanceTime`, `waitFor` and `findBy*` advance the clock.
 */
export async function renderApp({
	catalogAsset = readFixtureCatalogAsset(),
	readSearchIndexAsset,
	storage = createFakeStorage(),
	settings,
	records,
	languageTags = ["en-US"],
	currentTime = DEFAULT_CURRENT_TIME,
	window,
	...cameraOptions
}: RenderAppOptions = {}) {
	jest.useFakeTimers({ now: currentTime });
	Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
	const setAppState = mockAppState();
	seedStorage(storage, { settings, records });
	const camera = createFakeCamera(cameraOptions);
	const readCatalogAsset =
		typeof catalogAsset === "string" ? async () => catalogAsset : catalogAsset;
	const { services, deviceLog } = createFakeServices({
		frameSource: camera.frameSource,
		storage,
		readCatalogAsset,
		readSearchIndexAsset:
			readSearchIndexAsset ??
			(() => readCatalogAsset().then(parseCatalog).then(serializeSearchIndex)),
		languageTags,
	});

	function emitFrames(frame: Partial<ScanFrame>, frameCount: number) {
		for (let index = 0; index < frameCount; index++) {
			act(() => camera.emitFrame(createFrame(frame)));
		}
	}

	await startApp(services);

	return {
		storage,
		/** Haptics, clipboard, shared texts and opened system settings. */
		deviceLog,
		/** Returns the Preview's latest props, or null while none is mounted. */
		getPreviewProps: camera.getPreviewProps,
		emitFrame: (frame: Partial<ScanFrame>) => emitFrames(frame, 1),
		showLabel: (
			texts: string[],
			{ frameCount = DEFAULT_FRAME_COUNT, ...frame }: LabelOptions = {},
		) => emitFrames({ texts, ...frame }, frameCount),
		showEmptyView: (frameCount = DEFAULT_FRAME_COUNT) => emitFrames({}, frameCount),
		failCamera: () => act(camera.failCamera),
		/** As in the system settings: the app notices at the next `setAppState("active")`. */
		setPermission: camera.setPermission,
		setAppState,
		advanceTime,
		/** Unmounts the app and starts it again on the same storage and camera. */
		restart: async () => {
			screen.unmount();
			await startApp(services);
		},
	};
}

async function startApp(services: Services) {
	render(<App services={services} />);
	await advanceTime(0);
}

/** Advances the current time, and runs the timers and promise callbacks that become due. */
async function advanceTime(durationMs: number) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Makes the preset's AppState mock active, and returns a function that changes its state. */
function mockAppState() {
	const listeners = new Set<(appState: AppStateStatus) => void>();
	AppState.currentState = "active";
	jest.mocked(AppState.addEventListener).mockImplementation((eventType, listener) => {
		if (eventType === "change") listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	});
	return async function setAppState(appState: AppStateStatus) {
		AppState.currentState = appState;
		await act(async () => {
			for (const listener of [...listeners]) listener(appState);
		});
	};
}

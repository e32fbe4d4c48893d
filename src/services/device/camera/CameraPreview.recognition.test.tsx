import { native, resetNativeState } from "@test/device/nativeModules";
import {
	deliverFrames,
	FRAME_INTERVAL_MS,
	flushQueuedCalls,
	processFrame,
	renderCameraPreview,
} from "@test/device/renderCameraPreview";
import { act } from "@testing-library/react-native";
import { MAX_CONSECUTIVE_ERROR_COUNT } from "./createFrameWorklet";
import { STEP_DURATION_MS } from "./orientationSearch";

const FIRST_LABEL = { lines: ["BOSCH", "0 281 012 345"] };
const SECOND_LABEL = { lines: ["BOSCH", "0 261 S04 390"] };
const FRAMES_PER_SECOND = 1000 / FRAME_INTERVAL_MS;

function createQrCode(rawValue, { x, y }) {
	return {
		format: "qr-code",
		rawValue,
		boundingBox: { left: x - 5, right: x + 5, top: y - 5, bottom: y + 5 },
	};
}

// The same two positions on screen, in each platform's barcode coordinates.
describe.each([
	{ platform: "android", insideBox: { x: 30, y: 50 }, belowBox: { x: 60, y: 95 } },
	{ platform: "ios", insideBox: { x: 50, y: 90 }, belowBox: { x: 95, y: 60 } },
])("on $platform", ({ platform, insideBox, belowBox }) => {
	beforeEach(() => resetNativeState(platform));

	it("emits one result per recognition, after the two that may be stale", async () => {
		const preview = await renderCameraPreview();
		await deliverFrames(FIRST_LABEL, 7);
		expect(preview.getEmitted("texts")).toEqual(Array(5).fill(FIRST_LABEL.lines));
	});

	it("never repeats the cached result, however long the next recognition takes", async () => {
		const preview = await renderCameraPreview();
		await deliverFrames(FIRST_LABEL, 2);
		for (let index = 0; index < 10 * FRAMES_PER_SECOND; index++) processFrame(FIRST_LABEL);
		await flushQueuedCalls();
		expect(preview.getEmitted("texts")).toEqual([FIRST_LABEL.lines]);
	});

	it.each([
		["a pause", [{ isActive: false }, { isActive: true }]],
		["a lens change", [{ lens: "ultraWide" }]],
		["a mode change", [{ mode: "text" }]],
	])("emits no queued, cached or running result from before %s", async (_name, changes) => {
		const preview = await renderCameraPreview();
		await deliverFrames(FIRST_LABEL, 4);
		processFrame(FIRST_LABEL);
		preview.onFrame.mockClear();

		for (const change of changes) await preview.updateProps(change);
		await deliverFrames(SECOND_LABEL, 4);

		expect(preview.getEmitted("texts")).toEqual([SECOND_LABEL.lines, SECOND_LABEL.lines]);
	});

	it("emits no result from before an interruption", async () => {
		const preview = await renderCameraPreview();
		await deliverFrames(FIRST_LABEL, 4);
		preview.onFrame.mockClear();

		await act(async () => native.session.events.emit("interruptionEnded"));
		await deliverFrames(SECOND_LABEL, 3);

		expect(preview.getEmitted("texts")).toEqual([SECOND_LABEL.lines]);
	});

	it("keeps its session and native objects when equal props get new identities", async () => {
		const preview = await renderCameraPreview();
		await deliverFrames(FIRST_LABEL, 3);
		const onFrame = jest.fn();

		await preview.updateProps({ onFrame, previewSize: { width: 400, height: 800 } });
		await deliverFrames(FIRST_LABEL, 1);

		expect(onFrame).toHaveBeenCalledWith(expect.objectContaining({ texts: FIRST_LABEL.lines }));
		expect([native.textRecognizers.length, native.frameOutputs.length]).toEqual([1, 1]);
	});

	it("limits OCR to the guide box", async () => {
		await renderCameraPreview();
		expect(native.textRecognizers.at(-1).config.scanRegion).toEqual({
			left: 20,
			top: 25,
			width: 60,
			height: 25,
		});
	});

	it("corrects the region before it recognizes a frame of another aspect ratio", async () => {
		const preview = await renderCameraPreview();
		await deliverFrames({ ...FIRST_LABEL, frameHeight: 90 }, 4);

		const [initialRecognizer, recognizer] = native.textRecognizers;
		expect(initialRecognizer.orientationArguments).toEqual([]);
		expect(recognizer.config.scanRegion).toEqual({ left: 10, top: 25, width: 80, height: 25 });
		expect(preview.getEmitted("texts")).toEqual([FIRST_LABEL.lines]);
	});

	it("recognizes nothing while the guide box has no size", async () => {
		const preview = await renderCameraPreview({ guideBox: { x: 0, y: 0, width: 0, height: 0 } });
		await deliverFrames(FIRST_LABEL, 4);
		expect(preview.onFrame).not.toHaveBeenCalled();
	});

	it("scans the first frame for codes, and ignores one outside the guide box", async () => {
		const preview = await renderCameraPreview();
		const barcodes = [createQrCode("0281012345", insideBox), createQrCode("0281012346", belowBox)];
		await deliverFrames({ barcodes }, 1);
		expect(preview.getEmitted("codes")).toEqual([[{ format: "qr-code", value: "0281012345" }]]);
	});

	it.each([
		["auto", 4],
		["code", 10],
		["text", 0],
	])("in mode %s, scans for codes %i times in the first second", async (mode, scanCount) => {
		const preview = await renderCameraPreview({ mode });
		await deliverFrames(FIRST_LABEL, FRAMES_PER_SECOND);
		expect(native.barcodeScanner.scanCount).toBe(scanCount);
		expect(preview.getEmitted("codes")).toHaveLength(scanCount);
	});

	it("runs no OCR in mode code", async () => {
		await renderCameraPreview({ mode: "code" });
		await deliverFrames(FIRST_LABEL, 4);
		expect(native.textRecognizers.at(-1).orientationArguments).toEqual([]);
	});

	it("sends no frame that has nothing new", async () => {
		const preview = await renderCameraPreview({ mode: "text" });
		await deliverFrames({ ...FIRST_LABEL, textOffset: 0 }, FRAMES_PER_SECOND);
		expect(preview.onFrame).not.toHaveBeenCalled();
	});

	it("reports the start and the end of low light, even without a new OCR result", async () => {
		const preview = await renderCameraPreview({ mode: "text" });
		await deliverFrames({ ...FIRST_LABEL, textOffset: 0, luma: 20 }, FRAMES_PER_SECOND);
		await deliverFrames({ ...FIRST_LABEL, textOffset: 0, luma: 120 }, FRAMES_PER_SECOND);
		expect(preview.getEmitted("lowLight")).toEqual([true, false]);
	});

	it("skips a frame whose recognition throws", async () => {
		const preview = await renderCameraPreview({ mode: "code" });
		native.barcodeScanner.error = new Error("ML Kit error");
		await deliverFrames({}, MAX_CONSECUTIVE_ERROR_COUNT - 1);
		native.barcodeScanner.error = undefined;
		await deliverFrames({}, 1);

		expect(preview.onFrame).toHaveBeenCalledTimes(1);
		expect(preview.onFailure).not.toHaveBeenCalled();
	});

	it("fails once when recognition throws on every frame", async () => {
		jest.spyOn(console, "warn").mockImplementationOnce(() => {});
		const preview = await renderCameraPreview();
		native.barcodeScanner.error = new Error("ML Kit error");
		await deliverFrames({}, MAX_CONSECUTIVE_ERROR_COUNT + 5);
		expect(preview.onFailure.mock.calls).toEqual([
			[new Error("Frame recognition keeps failing: Error: ML Kit error")],
		]);
	});

	it("releases recognized, failed and discarded frames exactly once", async () => {
		const preview = await renderCameraPreview();
		const frames = await deliverFrames(FIRST_LABEL, 1);
		jest.spyOn(native.textRecognizers.at(-1), "scanFrame").mockImplementation(() => {
			throw new Error("Out of memory");
		});
		frames.push(processFrame(FIRST_LABEL));
		await preview.updateProps({ isActive: false });
		frames.push(processFrame(FIRST_LABEL));

		expect(frames).toMatchObject(Array(3).fill({ disposeCount: 1, retainedBufferCount: 0 }));
	});
});

it.each([
	["android", "rgb", ["left"]],
	["ios", "yuv", ["up", "landscapeRight", "portrait", "portraitUpsideDown"]],
])(
	"gives the %s recognizer %s frames and the orientations %j",
	async (platform, pixelFormat, orientations) => {
		resetNativeState(platform);
		await renderCameraPreview();
		await deliverFrames({}, 4 * FRAMES_PER_SECOND);

		expect(native.frameOutputs).toMatchObject([{ pixelFormat }]);
		expect([...new Set(native.textRecognizers.at(-1).orientationArguments)]).toEqual(orientations);
	},
);

it.each(["up", "landscapeRight"])(
	"on ios, returns to the orientation %s when its result arrives in the next step",
	async (legibleOrientation) => {
		resetNativeState("ios");
		const preview = await renderCameraPreview({ mode: "text" });
		const { orientationArguments } = native.textRecognizers.at(-1);
		await deliverFrames({ lines: ["DIESEL"] }, 3);
		// "portrait" follows the first step, which is longer than the others.
		for (const orientation of ["portrait", legibleOrientation]) {
			while (orientationArguments.at(-1) !== orientation) await deliverFrames({}, 1);
		}
		const label = { ...FIRST_LABEL, legibleOrientation };

		for (let index = 0; index <= STEP_DURATION_MS / FRAME_INTERVAL_MS; index++) processFrame(label);
		await deliverFrames(label, 7);

		expect(preview.getEmitted("texts").slice(-3)).toEqual(Array(3).fill(FIRST_LABEL.lines));
	},
);

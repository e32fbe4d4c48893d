import { createDevice } from "@test/device/cameraDevices";
import { native, resetNativeState } from "@test/device/nativeModules";
import { deliverFrames, renderCameraPreview } from "@test/device/renderCameraPreview";
import { act, screen } from "@testing-library/react-native";

describe.each([
	{ platform: "android", maxBias: 12 },
	{ platform: "ios", maxBias: 2 },
])("on $platform", ({ platform, maxBias }) => {
	const CONTROL_PROPS = { isTorchOn: true, exposureEv: 2 };
	const expectedControls = { zoom: 1, torchMode: "on", exposureBias: maxBias };

	beforeEach(() => resetNativeState(platform));

	it("applies controls that were set before the camera opened", async () => {
		const preview = await renderCameraPreview(CONTROL_PROPS);
		expect(native.session.controls).toEqual(expectedControls);
		expect(preview.onFailure).not.toHaveBeenCalled();
	});

	it("keeps a pinched zoom when the torch and the exposure change", async () => {
		const preview = await renderCameraPreview();
		native.session.controls = { ...native.session.controls, zoom: 3 };
		await preview.updateProps(CONTROL_PROPS);
		expect(native.session.controls).toEqual({ ...expectedControls, zoom: 3 });
	});

	it("stops the camera and the torch while inactive", async () => {
		const preview = await renderCameraPreview(CONTROL_PROPS);
		await preview.updateProps({ isActive: false });
		expect(native.session).toMatchObject({ isRunning: false, controls: { torchMode: "off" } });
	});

	it("restores the controls after a pause", async () => {
		const preview = await renderCameraPreview(CONTROL_PROPS);
		await preview.updateProps({ isActive: false });
		await preview.updateProps({ isActive: true });
		expect(native.session.controls).toEqual(expectedControls);
	});

	it("restores the controls when the system reopens the camera", async () => {
		await renderCameraPreview(CONTROL_PROPS);
		native.session.closeCamera();
		await act(async () => native.session.openCamera());
		expect(native.session.controls).toEqual(expectedControls);
	});

	it("sets no control that the device lacks", async () => {
		native.devices = [createDevice({ hasTorch: false, supportsExposureBias: false })];
		await renderCameraPreview(CONTROL_PROPS);
		expect(native.session.controls).toMatchObject({ torchMode: "off", exposureBias: 0 });
	});

	it("does not fail on a rejected control", async () => {
		const preview = await renderCameraPreview();
		native.session.controlError = new Error("The torch is overheated");
		await preview.updateProps(CONTROL_PROPS);
		expect(preview.onFailure).not.toHaveBeenCalled();
	});
});

describe("lenses", () => {
	it("zooms an Android logical camera out for the ultra-wide lens, and back for wide", async () => {
		resetNativeState("android");
		const preview = await renderCameraPreview({ lens: "ultraWide" });
		expect(native.session.controls.zoom).toBe(native.session.device.minZoom);
		await preview.updateProps({ lens: "wide" });
		expect(native.session.controls.zoom).toBe(1);
	});

	it("carries the controls over to another iOS device", async () => {
		resetNativeState("ios");
		const preview = await renderCameraPreview({ isTorchOn: true, exposureEv: -1 });
		await preview.updateProps({ lens: "tele" });
		expect(native.session).toMatchObject({
			device: { type: "telephoto" },
			controls: { torchMode: "on", exposureBias: -1 },
		});
	});
});

describe("lifecycle", () => {
	const error = new Error("The camera is disabled");

	beforeEach(() => {
		resetNativeState("android");
		jest.spyOn(console, "warn").mockImplementation();
	});
	afterEach(() => console.warn.mockRestore());

	it("reports no start for a camera that opens without delivering a frame", async () => {
		const preview = await renderCameraPreview();
		expect(native.session.isRunning).toBe(true);
		expect(preview.onStarted).not.toHaveBeenCalled();
	});

	it("reports one start per activation, and none for a mode change", async () => {
		const preview = await renderCameraPreview();
		for (const change of [{}, { mode: "code" }, { isActive: false }, { isActive: true }]) {
			await preview.updateProps(change);
			await deliverFrames({}, 2);
		}
		expect(preview.onStarted).toHaveBeenCalledTimes(2);
	});

	it("fails when the session cannot be configured", async () => {
		native.session.configureError = error;
		const preview = await renderCameraPreview();
		expect(preview.onFailure).toHaveBeenCalledWith(error);
	});

	it("logs the cause of a failure", async () => {
		native.session.configureError = error;
		await renderCameraPreview();
		expect(console.warn).toHaveBeenCalledWith("Camera failure:", error);
	});

	it("fails without throwing when a native object cannot be created", async () => {
		// React logs each error that a boundary catches.
		jest.spyOn(console, "error").mockImplementationOnce(() => {});
		native.recognizerError = error;
		const preview = await renderCameraPreview();
		expect(preview.onFailure.mock.calls).toEqual([[error]]);
	});

	it.each([
		[true, 1],
		[false, 0],
	])("with isActive %s, reports a session error %i times", async (isActive, failureCount) => {
		const preview = await renderCameraPreview({ isActive });
		await act(async () => native.session.events.emit("error", error));
		expect(preview.onFailure).toHaveBeenCalledTimes(failureCount);
	});

	it("renders nothing without a back camera", async () => {
		native.devices = [];
		await renderCameraPreview();
		expect(screen.toJSON()).toBeNull();
	});

	it("attaches tap to focus and pinch to zoom to the camera", async () => {
		await renderCameraPreview();
		const controller = { device: native.session.device };
		expect(screen.root.props.gestureControllers).toMatchObject([
			{ name: "tapToFocus", controller },
			{ name: "zoom", controller },
		]);
	});

	it("stops the camera when it unmounts", async () => {
		await renderCameraPreview();
		screen.unmount();
		expect(native.session.isRunning).toBe(false);
	});

	it("keeps the screen awake only while active", async () => {
		const preview = await renderCameraPreview();
		expect(native.keepAwakeCount).toBe(1);
		await preview.updateProps({ isActive: false });
		expect(native.keepAwakeCount).toBe(0);
	});
});

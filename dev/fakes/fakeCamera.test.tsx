import { render } from "@testing-library/react-native";
import { createFakeCamera } from "./fakeCamera";
import { createFrame } from "./frames";

const FRAME = createFrame({ texts: ["BOSCH"], codes: [{ format: "qr-code", value: "1" }] });

function emitThroughPreview(props, options) {
	const camera = createFakeCamera(options);
	const callbacks = { onFrame: jest.fn(), onStarted: jest.fn(), onFailure: jest.fn() };
	render(<camera.frameSource.Preview isActive mode="auto" lens="wide" {...callbacks} {...props} />);
	camera.emitFrame(FRAME);
	return callbacks;
}

describe("createFakeCamera", () => {
	it.each([
		["auto", FRAME],
		["text", { ...FRAME, codes: null }],
		["code", { ...FRAME, texts: null }],
	])("emits what %s mode scans", (mode, expectedFrame) => {
		expect(emitThroughPreview({ mode }).onFrame).toHaveBeenCalledWith(expectedFrame);
	});

	it("neither starts nor emits while inactive", () => {
		const { onStarted, onFrame } = emitThroughPreview({ isActive: false });

		expect(onStarted).not.toHaveBeenCalled();
		expect(onFrame).not.toHaveBeenCalled();
	});

	it("reports a failed start and emits nothing", () => {
		const { onFailure, onFrame } = emitThroughPreview({}, { startBehavior: "fails" });

		expect(onFailure).toHaveBeenCalledTimes(1);
		expect(onFrame).not.toHaveBeenCalled();
	});

	it("cannot request a blocked permission", async () => {
		const { frameSource } = createFakeCamera({ permission: "blocked" });

		expect(await frameSource.requestPermission()).toBe("blocked");
	});
});

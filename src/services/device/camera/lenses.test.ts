import { ANDROID_DEVICES, createDevice, IOS_DEVICES } from "@test/device/cameraDevices";
import { findLensSources } from "./lenses";

function summarizeLenses(devices) {
	return findLensSources(devices[0], devices).map((source) => [
		source.lens,
		source.device.type,
		source.zoomFactor,
	]);
}

it("lists the iOS lenses with the zoom factors of their virtual devices", () => {
	expect(summarizeLenses(IOS_DEVICES)).toEqual([
		["ultraWide", "ultra-wide-angle", 0.5],
		["wide", "wide-angle", 1],
		["tele", "telephoto", 3],
	]);
});

it("prefers zooming out an Android logical camera to a separate ultra-wide camera", () => {
	const devices = [...ANDROID_DEVICES, createDevice({ type: "ultra-wide-angle", hasTorch: false })];
	expect(summarizeLenses(devices)).toEqual([
		["ultraWide", "triple", 0.6],
		["wide", "triple", 1],
	]);
});

it("lists a separate Android camera without a zoom factor", () => {
	const devices = [...ANDROID_DEVICES, createDevice({ type: "telephoto" })];
	expect(summarizeLenses(devices)).toContainEqual(["tele", "telephoto", null]);
});

it.each([0, 0.99, 1])("offers no ultra-wide lens for minZoom %d", (minZoom) => {
	expect(summarizeLenses([createDevice({ minZoom })])).toEqual([["wide", "wide-angle", 1]]);
});

it("ignores a front ultra-wide camera", () => {
	const devices = [createDevice(), createDevice({ type: "ultra-wide-angle", position: "front" })];
	expect(summarizeLenses(devices)).toEqual([["wide", "wide-angle", 1]]);
});

it("lists nothing without a back camera", () => {
	expect(summarizeLenses([])).toEqual([]);
});

import { native, resetNativeState } from "@test/device/nativeModules";
import { createFrameSource } from "./createFrameSource";

beforeEach(() => resetNativeState("android"));

it("reports undetermined before the first request", () => {
	expect(createFrameSource().getPermission()).toBe("undetermined");
});

it.each([
	["authorized", "granted"],
	["not-determined", "denied"],
	["denied", "blocked"],
	["restricted", "restricted"],
])("maps the status %s after a request to %s", async (status, expected) => {
	native.statusAfterRequest = status;
	const frameSource = createFrameSource();
	expect(await frameSource.requestPermission()).toBe(expected);
	expect(frameSource.getPermission()).toBe(expected);
});

it("reports a permission granted in the system settings after a denial", async () => {
	native.statusAfterRequest = "denied";
	const frameSource = createFrameSource();
	await frameSource.requestPermission();
	native.permissionStatus = "authorized";
	expect(frameSource.getPermission()).toBe("granted");
});

it("lists the lenses without the permission", async () => {
	expect(await createFrameSource().listLenses()).toEqual([
		{ lens: "ultraWide", zoomFactor: 0.6, hasTorch: true, supportsExposure: true },
		{ lens: "wide", zoomFactor: 1, hasTorch: true, supportsExposure: true },
	]);
});

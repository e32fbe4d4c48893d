import "@test/device/nativeModules";
import { Asset } from "expo-asset";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, Share } from "react-native";
import { createMMKV } from "react-native-mmkv";
import { createDeviceServices } from "./createDeviceServices";

// Under Jest, the library's own createMMKV returns an in-memory instance.
jest.mock("react-native-mmkv", () => ({
	createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV),
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-file-system", () => ({
	File: jest.fn((uri) => ({ text: async () => `text of ${uri}` })),
}));
jest.mock("../../../assets/generated/catalog.jsondb", () => 1, { virtual: true });

it("stores, reads and removes a string", () => {
	const { storage } = createDeviceServices();
	storage.setString("settings", "{}");
	expect(storage.getString("settings")).toBe("{}");
	storage.removeKey("settings");
	expect(storage.getString("settings")).toBeUndefined();
});

it("erases removed values with a temporary value of at least one memory page", () => {
	const { storage } = createDeviceServices();
	storage.setString("settings", "{}");
	const instance = createMMKV.mock.results.at(-1).value;
	const setValue = jest.spyOn(instance, "set");

	storage.eraseRemovedValues();

	expect(setValue).toHaveBeenCalledWith(expect.any(String), expect.stringMatching(/^ {16384,}$/));
	expect(instance.getAllKeys()).toEqual(["settings"]);
});

it("throws from the storage call when MMKV cannot open, and tries again on the next", () => {
	createMMKV.mockImplementationOnce(() => {
		throw new Error("No space left on device");
	});
	const { storage } = createDeviceServices();
	expect(() => storage.getString("settings")).toThrow("No space left on device");
	expect(storage.getString("settings")).toBeUndefined();
});

it("resolves the catalog asset again after a failure", async () => {
	const downloadAsync = jest
		.fn()
		.mockRejectedValueOnce(new Error("Unable to download asset"))
		.mockResolvedValueOnce({ localUri: "file:///catalog.jsondb" });
	Asset.fromModule.mockReturnValue({ downloadAsync });
	const { readCatalogAsset } = createDeviceServices();

	await expect(readCatalogAsset()).rejects.toThrow("Unable to download asset");
	await expect(readCatalogAsset()).resolves.toBe("text of file:///catalog.jsondb");
	expect(Asset.fromModule).toHaveBeenCalledTimes(2);
});

it("holds the splash screen until hideSplashScreen", () => {
	const services = createDeviceServices();
	expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
	expect(SplashScreen.hide).not.toHaveBeenCalled();
	services.hideSplashScreen();
	expect(SplashScreen.hide).toHaveBeenCalled();
});

it.each([
	["system", "unspecified"],
	["dark", "dark"],
])("applies the appearance %s as the color scheme %s", (appearance, expected) => {
	const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();
	createDeviceServices().setSystemAppearance(appearance);
	expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it("shares text as a message", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
	await createDeviceServices().shareText("0281012345");
	expect(share).toHaveBeenCalledWith({ message: "0281012345" });
});

import type { FrameSource } from "./frameSource";

/** Synchronous persistent storage. Each method may throw. */
export type KeyValueStorage = {
	getString: (key: string) => string | undefined;
	setString: (key: string, value: string) => void;
	removeKey: (key: string) => void;
	/** Rewrites the storage file, so that it no longer contains removed or replaced values. */
	eraseRemovedValues: () => void;
};

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export type Services = {
	frameSource: FrameSource;
	storage: KeyValueStorage;
	/** Reads the catalog's JSON text. Each call reads the file again. */
	readCatalogAsset: () => Promise<string>;
	/** Reads the JSON text of the Library's search index, in the same way. */
	readSearchIndexAsset: () => Promise<string>;
	triggerHaptic: () => void;
	copyText: (text: string) => Promise<void>;
	/** Opens the system share sheet. */
	shareText: (text: string) => Promise<void>;
	/** Opens this app's page in the system settings. */
	openSystemSettings: () => Promise<void>;
	/** Applies the appearance setting to system UI, such as the keyboard and the share sheet. */
	setSystemAppearance: (appearance: "system" | "light" | "dark") => void;
	hideSplashScreen: () => void;
	/** Returns BCP 47 tags in the user's order of preference, such as ["de-CH", "en-US"]. */
	getLanguageTags: () => string[];
	getCurrentTime: () => Date;
	createId: () => string;
};

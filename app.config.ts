import type { ConfigContext, ExpoConfig } from "expo/config";
import englishTexts from "./locales/en.json";

/** Different identifiers let both variants be installed side by side. */
const APP_VARIANTS = {
	production: { nameSuffix: "", identifierSuffix: "", hasDevClientScheme: false },
	development: { nameSuffix: " Dev", identifierSuffix: ".dev", hasDevClientScheme: true },
};

export type AppVariant = keyof typeof APP_VARIANTS;

function isAppVariant(name: string): name is AppVariant {
	return Object.hasOwn(APP_VARIANTS, name);
}

/** Applies APP_VARIANT to app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
	const variantName = process.env.APP_VARIANT || "production";
	if (!isAppVariant(variantName)) {
		throw new Error(`APP_VARIANT "${variantName}" is not "production" or "development"`);
	}
	const { nameSuffix, identifierSuffix, hasDevClientScheme } = APP_VARIANTS[variantName];
	return {
		...config,
		name: `${config.name}${nameSuffix}`,
		android: { ...config.android, package: `${config.android?.package}${identifierSuffix}` },
		ios: {
			...config.ios,
			bundleIdentifier: `${config.ios?.bundleIdentifier}${identifierSuffix}`,
			infoPlist: { ...config.ios?.infoPlist, ...englishTexts.ios },
		},
		plugins: [
			...(config.plugins ?? []),
			// With the scheme in both variants, Metro's QR code could open the production app.
			["expo-dev-client", { addGeneratedScheme: hasDevClientScheme }],
		],
	};
}

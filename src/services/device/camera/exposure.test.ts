import { convertEvToAndroidBias, convertEvToIosBias } from "./exposure";

it.each([
	[0.5, 0.5],
	[2, 1],
	[-2, -1.5],
])("converts %d EV to the iOS bias %d in the range -1.5 to 1", (exposureEv, expected) => {
	const range = { minExposureBias: -1.5, maxExposureBias: 1 };
	expect(convertEvToIosBias(exposureEv, range)).toBe(expected);
});

it.each([
	[-2, -6],
	[0, 0],
	[0.3, 2],
	[2, 12],
	[5, 12],
])("converts %d EV to the Android index %d in the range -6 to 12", (exposureEv, expected) => {
	const range = { minExposureBias: -6, maxExposureBias: 12 };
	expect(convertEvToAndroidBias(exposureEv, range)).toBe(expected);
});

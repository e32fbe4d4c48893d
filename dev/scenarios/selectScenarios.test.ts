import { DEVICE_GROUPS } from "./deviceScenarios";
import { LABEL_GROUPS, selectScenarios } from "./selectScenarios";

describe("selectScenarios", () => {
	it("defaults to a working device without a label", () => {
		expect(selectScenarios("")).toMatchObject({
			label: { id: "no-label" },
			device: { id: "default" },
		});
	});

	it("combines a label scenario with a device scenario", () => {
		expect(selectScenarios("history-off,qr")).toMatchObject({
			label: { id: "qr" },
			device: { id: "history-off" },
		});
	});

	it("lists the valid ids for an unknown one", () => {
		expect(() => selectScenarios("exakt")).toThrow(/"exakt" is not one of: .*exact/);
	});

	it("has no id twice", () => {
		const ids = [...LABEL_GROUPS, ...DEVICE_GROUPS].flatMap((group) =>
			group.scenarios.map(({ id }) => id),
		);

		expect(ids).toEqual([...new Set(ids)]);
	});
});

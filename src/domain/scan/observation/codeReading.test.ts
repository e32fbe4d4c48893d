import { readCodeSerials } from "./codeReading";

it.each([
	["0281012345", "0281012345"],
	["PN:0 281 012 345;SW:1037360088", "0281012345"],
	["ecu/0261s04390", "0261S04390"],
	["0261S100DW", "0261S100DW"],
])("reads the serial in the payload %j", (value, serial) => {
	expect(readCodeSerials([{ format: "code-128", value }])).toEqual([
		{ serial, uncertainIndexes: [], confidence: 1, source: "barcode", rawText: value },
	]);
});

it.each([
	["an OEM number", "9662633480"],
	["a tracking number that contains a serial", "065814028101234511230703"],
	["an injector's number", "0261500073"],
	["a sensor's number", "0281002845"],
])("reads no serial in %s", (_description, value) => {
	expect(readCodeSerials([{ format: "data-matrix", value }])).toEqual([]);
});

import { createCodeFrame, createFrameScanner, repeatText } from "@test/scanFrames";
import { NO_BOSCH_LABEL_RECOGNITION_COUNT, TURN_PHONE_RECOGNITION_COUNT } from "./hints";

const getHint = (...frames) => createFrameScanner()(...frames).liveReading.hint;
const createLightFrame = (lowLight) => ({ texts: null, codes: null, lowLight });

it("shows the low-light hint on the first dark frame", () => {
	expect(getHint(createLightFrame(true))).toBe("lowLight");
});

it("clears the low-light hint on the first bright frame", () => {
	expect(getHint(createLightFrame(true), createLightFrame(false))).toBeNull();
});

it.each([
	["DELPHI", "28067269"],
	["BOSCH", "0 265 231 732"],
])("says that %s %s is no Bosch ECU label", (...lines) => {
	expect(getHint(repeatText(NO_BOSCH_LABEL_RECOGNITION_COUNT - 1, ...lines))).toBeNull();
	expect(getHint(repeatText(NO_BOSCH_LABEL_RECOGNITION_COUNT, ...lines))).toBe("noBoschLabel");
});

it("ends the hint when a serial appears or the box empties", () => {
	expect(getHint(repeatText(30, "DELPHI"), repeatText(1, "0 281 012 345"))).toBeNull();
	expect(getHint(repeatText(30, "DELPHI"), repeatText(20))).toBeNull();
});

it("suggests turning the phone when nothing is legible", () => {
	expect(getHint(repeatText(TURN_PHONE_RECOGNITION_COUNT, "=", "w l"))).toBe("turnPhone");
});

it("suggests Auto for a code that identifies nothing, in Code only mode alone", () => {
	const frame = createCodeFrame("065814090146140411230703");
	expect(createFrameScanner({ mode: "code" })(frame).liveReading.hint).toBe("switchToAuto");
	expect(getHint(frame)).toBeNull();
});

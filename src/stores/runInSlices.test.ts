import { runInSlices } from "./runInSlices";

jest.useFakeTimers();

describe("runInSlices", () => {
	it("runs no slice synchronously", () => {
		const runSlice = jest.fn(() => false);
		runInSlices(runSlice);
		expect(runSlice).not.toHaveBeenCalled();
	});

	it("stops after the slice that returns false", () => {
		const runSlice = jest.fn(() => false).mockReturnValueOnce(true);
		runInSlices(runSlice);
		jest.runAllTimers();
		expect(runSlice).toHaveBeenCalledTimes(2);
	});

	it("runs no slice after it is cancelled", () => {
		const runSlice = jest.fn(() => true);
		const cancelSlices = runInSlices(runSlice);
		jest.runOnlyPendingTimers();
		cancelSlices();
		jest.runAllTimers();
		expect(runSlice).toHaveBeenCalledTimes(1);
	});
});

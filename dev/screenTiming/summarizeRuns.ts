import type { StepTiming } from "./measureScreens";

function getMedian(values: number[]): number {
	return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the medians of each step, as rows for `console.table`. */
export function summarizeRuns(timings: StepTiming[]) {
	const names = new Set(timings.map(({ name }) => name));
	const rows = [...names].map((name) => {
		const runs = timings.filter((timing) => timing.name === name);
		const getMedianMs = (key: Exclude<keyof StepTiming, "name">) =>
			Math.round(getMedian(runs.map((run) => run[key])));
		const row = {
			"Input to paint": getMedianMs("durationMs"),
			"Longest task": getMedianMs("longestTaskMs"),
			"Main thread": getMedianMs("mainThreadMs"),
		};
		return [name, row] as const;
	});
	return Object.fromEntries(rows);
}

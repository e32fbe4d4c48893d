import { computeMedian } from "../benchmarks/timing";
import { groupByKey } from "../groupByKey";
import type { StepTiming } from "./measureScreens";

/** Returns the medians of each step by its name, as rows for `console.table`. */
export function summarizeRuns(timings: StepTiming[]) {
	const runsByName = groupByKey(timings, ({ name }) => name);
	return Object.fromEntries([...runsByName].map(([name, runs]) => [name, summarizeStep(runs)]));
}

function summarizeStep(runs: StepTiming[]) {
	const computeMedianMs = (key: Exclude<keyof StepTiming, "name">) =>
		Math.round(computeMedian(runs.map((run) => run[key])));
	return {
		"Input to paint": computeMedianMs("durationMs"),
		"Longest task": computeMedianMs("longestTaskMs"),
		"Main thread": computeMedianMs("mainThreadMs"),
	};
}

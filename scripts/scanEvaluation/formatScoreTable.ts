import type { Score } from "./scoreClips";

const HEADERS = [
	"Condition",
	"Clips",
	"Correct",
	"Identified",
	"Wrong Exact",
	"Wrong family",
	"False positive",
	"Median frames",
];

function formatPercent(percent: number | null): string {
	return percent === null ? "-" : `${percent.toFixed(1)}%`;
}

export function formatScoreTable(scores: readonly (Score & { condition: string })[]): string {
	const rows = scores.map((score) =>
		[
			score.condition,
			score.clipCount,
			formatPercent(score.correctPercent),
			formatPercent(score.identifiedPercent),
			score.wrongExactCount,
			score.wrongFamilyCount,
			score.falsePositiveCount,
			score.medianFrameCount ?? "-",
		].map(String),
	);
	const table = [HEADERS, ...rows];
	const padCell = (cell: string, columnIndex: number) => {
		const width = Math.max(...table.map((row) => row[columnIndex]?.length ?? 0));
		return columnIndex === 0 ? cell.padEnd(width) : cell.padStart(width);
	};
	return table.map((row) => row.map(padCell).join("  ")).join("\n");
}

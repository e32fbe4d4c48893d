export type Location = { file: string; line: number };

/** One reason why the tables cannot be built. A problem of a whole file has no line or cell. */
export type Problem = {
	file: string;
	line?: number;
	cell?: { column: string; value: string };
	message: string;
};

export function formatLocation({ file, line }: Pick<Problem, "file" | "line">): string {
	return line === undefined ? file : `${file} line ${line}`;
}

/** Returns one line per problem, in file and line order, followed by the count. */
export function formatProblems(problems: readonly Problem[]): string {
	const lines = [...problems].sort(compareLocations).map(formatProblem);
	const noun = problems.length === 1 ? "problem" : "problems";
	return [...lines, `The catalog was not built: ${problems.length} ${noun}.`].join("\n");
}

function compareLocations(left: Problem, right: Problem): number {
	return left.file.localeCompare(right.file) || (left.line ?? 0) - (right.line ?? 0);
}

function formatProblem(problem: Problem): string {
	const { cell, message } = problem;
	return cell
		? `${formatLocation(problem)}, column ${cell.column}: ${JSON.stringify(cell.value)} ${message}`
		: `${formatLocation(problem)}: ${message}`;
}

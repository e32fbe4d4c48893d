import { parseArgs } from "node:util";
import type { Catalog } from "@/domain/catalog/types";
import { CATALOG_OPTIONS, getCatalogDirectories } from "./catalog/catalogOptions";
import { loadCatalog } from "./catalog/loadCatalog";
import { runCommand } from "./runCommand";
import { type Clip, readClips } from "./scanEvaluation/clips";
import { formatScoreTable } from "./scanEvaluation/formatScoreTable";
import { replayClip } from "./scanEvaluation/replayClip";
import { scoreClips } from "./scanEvaluation/scoreClips";

const USAGE =
	"Usage: npm run eval:scan -- [--outcomes] [--data DIRECTORY] [--include DIRECTORY]... CLIPS...";

function formatScoresByCondition(catalog: Catalog, clips: readonly Clip[]): string {
	const scores = [...new Set(clips.map((clip) => clip.condition))].map((condition) => {
		const conditionClips = clips.filter((clip) => clip.condition === condition);
		return { condition, ...scoreClips(catalog, conditionClips) };
	});
	return formatScoreTable([...scores, { condition: "all", ...scoreClips(catalog, clips) }]);
}

runCommand(() => {
	const { values, positionals } = parseArgs({
		options: { ...CATALOG_OPTIONS, outcomes: { type: "boolean" } },
		allowPositionals: true,
	});
	if (positionals.length === 0) throw new Error(`No clip file was given.\n${USAGE}`);
	const clipFiles = positionals.map((name) => ({ name, clips: readClips(name) }));
	const catalog = loadCatalog(getCatalogDirectories(values));

	for (const { name, clips } of clipFiles) {
		if (values.outcomes) {
			for (const clip of clips) console.log(JSON.stringify(replayClip(catalog, clip)));
		} else {
			console.log(`${name}\n${formatScoresByCondition(catalog, clips)}\n`);
		}
	}
});

import { readFileSync, statSync } from "node:fs";
import * as v from "valibot";

const ClipLineSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.object({
		id: v.string(),
		condition: v.optional(v.string(), "unspecified"),
		/** null for a label that is no Bosch ECU. */
		expectedSerial: v.nullish(v.string(), null),
		expectedFamilyId: v.nullish(v.string(), null),
		frames: v.array(
			v.object({
				texts: v.nullable(v.array(v.string())),
				codes: v.nullable(v.array(v.object({ format: v.string(), value: v.string() }))),
				lowLight: v.optional(v.boolean(), false),
			}),
		),
	}),
);

/** The recorded OCR results and decoded codes of consecutive frames that show one label. */
export type Clip = v.InferOutput<typeof ClipLineSchema>;

function parseClip(line: string, location: string): Clip {
	const result = v.safeParse(ClipLineSchema, line);
	if (result.success) return result.output;
	const [issue] = result.issues;
	const field = v.getDotPath(issue);
	throw new Error(`${location}${field === null ? "" : `, field ${field}`}: ${issue.message}`);
}

/** Reads a JSON Lines file with one clip per line. */
export function readClips(clipFile: string): Clip[] {
	if (statSync(clipFile, { throwIfNoEntry: false })?.isDirectory() ?? true) {
		throw new Error(`Clip file ${clipFile} does not exist or is a directory`);
	}
	const lines = readFileSync(clipFile, "utf8")
		.split("\n")
		.map((line) => line.trim());
	const clips = lines.flatMap((line, index) =>
		line === "" ? [] : [parseClip(line, `${clipFile} line ${index + 1}`)],
	);
	if (clips.length === 0) throw new Error(`Clip file ${clipFile} has no clips`);
	return clips;
}

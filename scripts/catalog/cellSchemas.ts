import { isMatch } from "date-fns/isMatch";
import * as v from "valibot";
import { normalizeOemNumber } from "@/domain/catalog/oemNumber";
import { ECU_PREFIXES, hasEcuPrefix, SERIAL_LENGTH } from "@/domain/serial/serial";

// Each schema receives a trimmed cell, or null for a blank one. Each message follows the cell's
// value in the error line. Only a cell's first message is shown, so specific checks come first.

const LIST_SEPARATOR = "|";
const MIN_OEM_NUMBER_LENGTH = 6;
const MAX_OEM_NUMBER_LENGTH = 15;

const REIMPORT_ADVICE = "reopen the original file with every column as text";

/** The sign is required, because "8E0907560" is an Audi part number. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E[+-]\d+$/i;
/** The two bytes of a Latin letter in UTF-8, read as Windows-1252: "CitroÃ«n". */
const DOUBLE_ENCODING_PATTERN = /[ÂÃÄÅ][\u00a0-\u00bf]/;
/** "#N/A", "#REF!", a formula, or the apostrophe that forces a cell to be text. */
const SPREADSHEET_SYNTAX_PATTERN = /^[#=']/;
const PLACEHOLDER_PATTERN = /^([-–—?]+|n\/?a|null|unknown)$/i;
/** What the Saab "9-3" or the engine "1.9" turns into: "3-Sep", "01. Sep", "9/3/2027". */
const CONVERTED_DATE_PATTERN =
	/^(\d{1,2}(-|\. ?)\p{Letter}{3,4}\.?|\d{1,4}([-/.])\d{1,2}\3\d{2,4})$/u;

function rejectPattern(pattern: RegExp, message: string) {
	return v.check((cell: string) => !pattern.test(cell), message);
}

const rejectScientificNotation = rejectPattern(
	SCIENTIFIC_NOTATION_PATTERN,
	`is in scientific notation, which loses digits; ${REIMPORT_ADVICE}`,
);

export const textSchema = v.pipe(
	v.string("is blank, but the column is required"),
	v.excludes("\ufffd", "contains invalid UTF-8; save the file as CSV UTF-8"),
	rejectPattern(DOUBLE_ENCODING_PATTERN, "is double-encoded; reopen the original file as UTF-8"),
	rejectPattern(/[\p{Control}\p{Format}]/u, "contains a line break or an invisible character"),
	rejectPattern(SPREADSHEET_SYNTAX_PATTERN, "is spreadsheet syntax, expected a plain value"),
	v.transform((cell) => cell.normalize("NFKC").replace(/\s+/g, " ")),
);

/** Free text that the app shows as a fact about a unit or a vehicle. */
export const nameSchema = v.pipe(
	textSchema,
	rejectPattern(PLACEHOLDER_PATTERN, "is a placeholder; an unknown value is a blank cell"),
	rejectPattern(CONVERTED_DATE_PATTERN, `was converted to a date; ${REIMPORT_ADVICE}`),
	v.excludes(LIST_SEPARATOR, "is a list, but the column holds one value"),
);

export const engineSchema = v.pipe(
	nameSchema,
	rejectPattern(/^\d(,\d+)?$/, `was converted to a number, expected a form such as "2.0"`),
);

export const serialSchema = v.pipe(
	textSchema,
	rejectScientificNotation,
	v.transform((cell) => cell.replace(/[ .-]/g, "").toUpperCase()),
	v.check(
		(serial) => serial.length !== SERIAL_LENGTH - 1 || !hasEcuPrefix(`0${serial}`),
		`lost its leading zero, and OEM numbers may have too; ${REIMPORT_ADVICE}`,
	),
	v.regex(/^(\d{10}|0261S\d{5})$/, "is not a serial, expected 10 digits or 0261S and 5 digits"),
	v.check(hasEcuPrefix, `has no ECU prefix, expected one of ${ECU_PREFIXES.join(", ")}`),
);

const oemNumberSchema = v.pipe(
	nameSchema,
	rejectScientificNotation,
	v.regex(
		/^[A-Za-z0-9 .-]+$/,
		`may hold only letters, digits, spaces, dots and dashes, with "${LIST_SEPARATOR}" between numbers`,
	),
	v.check((oemNumber) => {
		const { length } = normalizeOemNumber(oemNumber);
		return length >= MIN_OEM_NUMBER_LENGTH && length <= MAX_OEM_NUMBER_LENGTH;
	}, `needs ${MIN_OEM_NUMBER_LENGTH} to ${MAX_OEM_NUMBER_LENGTH} letters and digits per number`),
);

export const oemNumbersSchema = createListSchema(oemNumberSchema, normalizeOemNumber);

/** A spreadsheet turns "2027.10" into "2027.1", which would read as January. */
export const versionSchema = v.pipe(
	textSchema,
	v.regex(/^\d{4}\.\d{2}([.-][\w.-]+)?$/, "is not a version, expected YYYY.MM or YYYY.MM-suffix"),
);

export const urlSchema = v.pipe(textSchema, v.url("is not a URL"));

/** `formats` use date-fns tokens. */
export function createDateSchema(...formats: string[]) {
	return v.pipe(
		textSchema,
		v.check(
			// isMatch accepts missing digits, and would read "27-1-8" as the year 27.
			(cell) => formats.some((format) => cell.length === format.length && isMatch(cell, format)),
			`is not a date, expected ${formats.map((format) => format.toUpperCase()).join(" or ")}`,
		),
	);
}

export function createIntegerSchema(min: number, max: number) {
	const message = `is not an integer from ${min} to ${max}`;
	return v.pipe(
		textSchema,
		v.digits(message),
		v.transform(Number),
		v.minValue(min, message),
		v.maxValue(max, message),
	);
}

export function createEnumSchema<const Options extends readonly string[]>(options: Options) {
	return v.pipe(textSchema, v.picklist(options, `is not one of ${options.join(", ")}`));
}

/** Two items are duplicates when `getItemKey` returns the same key for both. */
export function createListSchema(
	itemSchema: v.GenericSchema<string>,
	getItemKey = (item: string) => item,
) {
	return v.pipe(
		v.nullable(v.string(), ""),
		v.transform((cell) => cell.split(LIST_SEPARATOR).map((item) => item.trim())),
		v.filterItems((item) => item !== ""),
		v.array(itemSchema),
		v.check(
			(items) => new Set(items.map(getItemKey)).size === items.length,
			"has a duplicate item",
		),
	);
}

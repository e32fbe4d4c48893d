import type { Serial } from "@/domain/serial/serial";

/** Every unit in the catalog has this manufacturer. */
export const MANUFACTURER = "Bosch";

/** In the order of the tools grid. */
export const TOOLS = ["KESS3", "POWERGATE", "AUTOTUNER"] as const;
export type Tool = (typeof TOOLS)[number];

export const CONNECTION_MODES = ["obd", "bench", "boot"] as const;
export type ConnectionMode = (typeof CONNECTION_MODES)[number];

export const FUELS = ["diesel", "petrol", "gas"] as const;
export type Fuel = (typeof FUELS)[number];

export const CAUTIONS = ["locked_from_2020", "tuning_protection"] as const;
type Caution = (typeof CAUTIONS)[number];

export const EVIDENCE_TYPES = [
	"maker_list",
	"dealer_list",
	"vehicle_list",
	"predecessor_tool",
	"obd_only_tool",
] as const;
export type EvidenceType = (typeof EVIDENCE_TYPES)[number];

export type EcuUnit = {
	serial: Serial;
	familyId: string;
	/** The Bosch type with its hardware revision. Equals `familyId` when the revision is unknown. */
	model: string;
	/** The vehicle makers' part numbers, as printed. */
	oemNumbers: readonly string[];
	/** Indexes into `Catalog.vehicles`. */
	vehicleIndexes: readonly number[];
};

export type EcuFamily = {
	/** Also the display name, such as "EDC17C46". */
	id: string;
	series: string;
	fuel: Fuel;
	processor: string | null;
	aliases: readonly string[];
	makes: readonly string[];
	caution: Caution | null;
};

export type Vehicle = {
	make: string;
	model: string | null;
	generation: string | null;
	engine: string | null;
	yearFrom: number | null;
	/** null means unknown, never "to date". */
	yearTo: number | null;
	powerKw: number | null;
};

export type Source = {
	id: string;
	title: string;
	url: string;
	/** "YYYY-MM" or "YYYY-MM-DD". */
	date: string | null;
	licence: string;
};

/** "likely" is a `yes` that is inferred from a vehicle list or from a predecessor tool. */
export const SUPPORT_STATES = ["yes", "likely", "no", "unknown"] as const;
export type SupportState = (typeof SUPPORT_STATES)[number];

/** One row of the tools grid. */
export type ToolSupport = {
	tool: Tool;
	states: Record<ConnectionMode, SupportState>;
	/** null when the catalog has no row for this tool. */
	evidenceType: EvidenceType | null;
	sources: readonly Source[];
};

/** The rows of one tool. Read them through toolSupport.ts, which applies their precedence. */
export type ToolSupportIndex = {
	bySerial: ReadonlyMap<Serial, ToolSupport>;
	byFamilyId: ReadonlyMap<string, ToolSupport>;
};

export type CatalogMeta = {
	version: string;
	/** "YYYY-MM-DD". */
	builtAt: string;
	unitCount: number;
};

export type Catalog = {
	meta: CatalogMeta;
	/** Sorted by serial. */
	units: readonly EcuUnit[];
	/** Sorted by id. Includes families without units. */
	families: readonly EcuFamily[];
	/** Distinct vehicles, sorted by make, model, generation and engine. */
	vehicles: readonly Vehicle[];
	sources: readonly Source[];
	unitsBySerial: ReadonlyMap<Serial, EcuUnit>;
	/** Keys are the output of `normalizeOemNumber`. */
	unitsByOemNumber: ReadonlyMap<string, readonly EcuUnit[]>;
	unitsByFamilyId: ReadonlyMap<string, readonly EcuUnit[]>;
	familiesById: ReadonlyMap<string, EcuFamily>;
	supportByTool: Readonly<Record<Tool, ToolSupportIndex>>;
};

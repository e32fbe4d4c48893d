import { CONNECTION_MODES } from "@/domain/catalog/types";
import { DIESEL_PREFIXES } from "@/domain/serial/serial";
import { groupByKey } from "../groupByKey";
import { createCellProblem, type ParsedRow, type ParsedTables } from "./parsedRow";
import { formatLocation, type Problem } from "./problems";

type FindFamily = (familyId: string) => ParsedRow<"families"> | undefined;
type FindUnit = (serial: string) => ParsedRow<"units"> | undefined;

/** Finds cells that are valid alone but contradict another cell. */
export function checkConsistency(tables: ParsedTables): Problem[] {
	const familiesById = groupByKey(tables.families.rows, (row) => row.values.id);
	const unitsBySerial = groupByKey(tables.units.rows, (row) => row.values.serial);
	const findFamily: FindFamily = (familyId) => familiesById.get(familyId)?.[0];
	const findUnit: FindUnit = (serial) => unitsBySerial.get(serial)?.[0];
	return [
		...tables.units.rows.map((row) => checkFuel(row, findFamily)),
		...tables.units.rows.map((row) => checkModel(row, findFamily)),
		...tables.vehicles.rows.map(checkYearOrder),
		...tables.tool_support.rows.map(checkSupportSource),
		...tables.tool_support.rows.map((row) => checkSupportFamily(row, findUnit)),
	].filter((problem) => problem !== null);
}

function checkFuel(row: ParsedRow<"units">, findFamily: FindFamily): Problem | null {
	const { serial, family_id: familyId } = row.values;
	const familyFuel = familyId && findFamily(familyId)?.values.fuel;
	// A gas engine derives from a diesel or a petrol one, so its unit may have either prefix.
	if (!serial || !familyFuel || familyFuel === "gas") return null;
	const isDiesel = DIESEL_PREFIXES.some((prefix) => serial.startsWith(prefix));
	const prefixFuel = isDiesel ? "diesel" : "petrol";
	if (prefixFuel === familyFuel) return null;
	const message = `is a ${familyFuel} family, but serial ${serial} has a ${prefixFuel} prefix`;
	return createCellProblem(row, "family_id", message);
}

/** Catches a copied row in which only one of the two cells was changed. */
function checkModel(row: ParsedRow<"units">, findFamily: FindFamily): Problem | null {
	const { model, family_id: familyId } = row.values;
	if (!model || !familyId || !findFamily(familyId) || model.startsWith(familyId)) return null;
	const modelFamilyId = model.replace(/-.*/, "");
	if (!findFamily(modelFamilyId)) return null;
	const message = `belongs to family ${modelFamilyId}, but family_id is ${familyId}`;
	return createCellProblem(row, "model", message);
}

function checkYearOrder(row: ParsedRow<"vehicles">): Problem | null {
	const { year_from: yearFrom, year_to: yearTo } = row.values;
	if (!yearFrom || !yearTo || yearFrom <= yearTo) return null;
	return createCellProblem(row, "year_to", `is before year_from ${yearFrom}`);
}

function checkSupportSource(row: ParsedRow<"tool_support">): Problem | null {
	const supportedMode = CONNECTION_MODES.find((mode) => row.values[mode] === "yes");
	if (!supportedMode || row.values.source_ids?.length !== 0) return null;
	return createCellProblem(row, supportedMode, "needs a source, but source_ids is blank");
}

/** Evidence about one family must not survive the unit's move to another. */
function checkSupportFamily(row: ParsedRow<"tool_support">, findUnit: FindUnit): Problem | null {
	const { serial, family_id: familyId } = row.values;
	const unit = serial ? findUnit(serial) : undefined;
	if (!familyId || !unit?.values.family_id || unit.values.family_id === familyId) return null;
	const message = `is not the family of ${serial}, which is ${unit.values.family_id} in ${formatLocation(unit)}`;
	return createCellProblem(row, "family_id", message);
}
